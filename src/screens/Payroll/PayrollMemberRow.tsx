import type { ReactElement } from 'react';

import { AppText, Avatar, ListRow } from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { formatCount, formatDuration, formatMoney, joinDetails } from '@/utils';

type Props = { member: Schema<'PayrollMember'>; onPress: () => void };

export function PayrollMemberRow({ member, onPress }: Props): ReactElement {
  const membership = useMembership();
  const hours = joinDetails(
    formatDuration(member.actualMinutes),
    formatCount(member.entryCount, 'shift'),
    !member.active && 'Deactivated',
  );
  const warning = joinDetails(
    member.overtimeMinutes > 0 &&
      `${formatDuration(member.overtimeMinutes)} overtime`,
    member.openEntryCount > 0 && 'Not checked out',
    member.unratedEntryCount > 0 && 'No rate',
  );

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      onPress={onPress}
      subtitle={warning ? `${hours}\n${warning}` : hours}
      subtitleTone={warning ? 'caution' : 'muted'}
      title={member.displayName}
      trailing={
        <AppText variant="figure">
          {formatMoney(member.payMinor, membership, { exact: true })}
        </AppText>
      }
    />
  );
}
