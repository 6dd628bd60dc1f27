import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Avatar, Button, Column, ListRow, Row, StatusChip } from '@/components';
import { showErrorToast } from '@/hooks/showErrorToast';
import { useUpdateProposal } from '@/hooks/staffing';

import { CONFLICT_LABELS } from './conflicts';
import type { ProposalItem } from './planItems';

const DECISIONS = {
  accepted: { icon: Check, label: 'Accept', variant: 'primary' },
  proposed: { icon: Undo2, label: 'Undo', variant: 'secondary' },
  rejected: { icon: X, label: 'Reject', variant: 'secondary' },
} as const;

type Decision = keyof typeof DECISIONS;
type Props = { disabled: boolean; item: ProposalItem; onSwap: () => void };

export function ProposalRow({ disabled, item, onSwap }: Props): ReactElement {
  const { booking, canSwap, conflict, displayName, proposal } = item;
  const [isExpanded, setIsExpanded] = useState(false);
  const update = useUpdateProposal(proposal.id);
  const isAccepted = proposal.state === 'accepted' && !conflict;
  const subject = `${displayName} for ${booking.clientName}`;

  // The callbacks of `mutate` would not run once the row has scrolled out of the list.
  async function saveDecision(state: Decision): Promise<void> {
    try {
      await update.mutateAsync({ state });
      setIsExpanded(false);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function renderDecision(state: Decision): ReactElement {
    const isSubmitting = update.isPending && update.variables.state === state;
    return (
      <Button
        {...DECISIONS[state]}
        accessibilityLabel={`${DECISIONS[state].label} ${subject}`}
        busy={isSubmitting}
        disabled={disabled || (update.isPending && !isSubmitting)}
        fill={proposal.state !== 'rejected'}
        onPress={() => saveDecision(state)}
        size="compact"
      />
    );
  }

  if (proposal.state === 'rejected') {
    return (
      <ListRow
        leading={<Avatar name={displayName} />}
        subtitle="Rejected"
        subtitleTone="negative"
        title={displayName}
        trailing={renderDecision('proposed')}
      />
    );
  }

  return (
    <Column>
      <ListRow
        accessibilityLabel={`Accepted: ${subject}. ${proposal.reason}. Change`}
        leading={<Avatar name={displayName} />}
        onPress={isAccepted ? () => setIsExpanded(!isExpanded) : undefined}
        subtitle={conflict ? CONFLICT_LABELS[conflict] : proposal.reason}
        subtitleTone={conflict ? 'negative' : 'muted'}
        title={displayName}
        trailing={
          isAccepted ? (
            <StatusChip icon={Check} label="Accepted" tone="positive" />
          ) : undefined
        }
      />
      {(!isAccepted || isExpanded) && (
        <Row gap="sm" wrap>
          {renderDecision('rejected')}
          {canSwap && (
            <Button
              accessibilityLabel={`Swap ${subject}`}
              disabled={disabled || update.isPending}
              fill
              icon={ArrowLeftRight}
              label="Swap"
              onPress={onSwap}
              size="compact"
              variant="secondary"
            />
          )}
          {!conflict && renderDecision(isAccepted ? 'proposed' : 'accepted')}
        </Row>
      )}
    </Column>
  );
}
