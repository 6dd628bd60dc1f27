import type { ReactElement } from 'react';

import {
  Avatar,
  BottomSheet,
  Button,
  ListCard,
  ListRow,
  NoticeBanner,
  SectionHeader,
} from '@/components';
import type { Schema } from '@/data';
import { formatCount, joinDetails } from '@/utils';

import { CONFLICT_LABELS } from './conflicts';

type Props = { onClose: () => void; result: Schema<'ApprovalResult'> };

export function ApprovalSheet({ onClose, result }: Props): ReactElement {
  const { createdCount, skippedProposals } = result;

  return (
    <BottomSheet
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
      title={
        createdCount > 0
          ? `${formatCount(createdCount, 'shift')} assigned`
          : 'No shifts assigned'
      }
      visible
    >
      {createdCount > 0 && (
        <NoticeBanner
          message="Each person gets one message with their new shifts, and can confirm them."
          tone="positive"
        />
      )}
      {skippedProposals.length > 0 && (
        <>
          <SectionHeader title={`${skippedProposals.length} skipped`} />
          <ListCard>
            {skippedProposals.map(
              ({ clientName, conflict, displayName, id }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={displayName} />}
                  subtitle={CONFLICT_LABELS[conflict]}
                  subtitleTone="caution"
                  title={joinDetails(displayName, clientName)}
                />
              ),
            )}
          </ListCard>
        </>
      )}
    </BottomSheet>
  );
}
