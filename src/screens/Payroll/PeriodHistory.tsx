import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import {
  AppText,
  Column,
  ListCard,
  ListRow,
  NoticeBanner,
  SectionHeader,
} from '@/components';
import { usePayPeriodHistory } from '@/hooks/payroll';
import { useMembership } from '@/hooks/session';
import { formatDateTime, formatMoney, joinDetails } from '@/utils';

/** The period's locks and unlocks. Renders nothing for a period without any. */
export function PeriodHistory({
  payPeriodId,
}: {
  payPeriodId: string;
}): null | ReactElement {
  const membership = useMembership();
  const { data: records, isError, refetch } = usePayPeriodHistory(payPeriodId);

  if (records === undefined && isError) {
    return (
      <NoticeBanner
        action={{ label: 'Retry', onPress: refetch }}
        message="This period’s history couldn’t be loaded."
      />
    );
  }
  if (!records?.length) {
    return null;
  }

  return (
    <>
      <SectionHeader title="History" />
      <ListCard>
        {records.map(({ action, actorName, createdAt, id, note, payMinor }) => (
          <Column gap="xs" key={id}>
            <ListRow
              icon={action === 'period_locked' ? Lock : LockOpen}
              subtitle={joinDetails(
                formatDateTime(createdAt, membership.timezone),
                formatMoney(payMinor, membership, { exact: true }),
              )}
              title={`${action === 'period_locked' ? 'Locked' : 'Unlocked'} by ${actorName}`}
            />
            {note ? <AppText>“{note}”</AppText> : null}
          </Column>
        ))}
      </ListCard>
    </>
  );
}
