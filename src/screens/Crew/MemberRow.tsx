import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { useIsLargeText } from '@/assets/theme';
import { AppText, Avatar, Column, ListRow, StatusChip } from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { getReliabilityTone, ROLE_LABELS } from '@/screens/shared';
import {
  formatHourlyRate,
  formatNumber,
  joinDetails,
  MISSING_VALUE,
} from '@/utils';

interface Props {
  member: Schema<'Member'>;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: Props): ReactElement {
  const membership = useMembership();
  const isLargeText = useIsLargeText();
  const { displayName, hourlyRateMinor, reliabilityScore } = member;

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      onPress={onPress}
      subtitle={joinDetails(
        ROLE_LABELS[member.role],
        hourlyRateMinor !== null &&
          formatHourlyRate(hourlyRateMinor, membership),
        member.id === membership.memberId && 'You',
      )}
      title={displayName}
      trailing={
        member.invitePending && reliabilityScore === null ? (
          <StatusChip icon={Send} label="Invited" tone="accent" />
        ) : (
          <Column align={isLargeText ? 'flex-start' : 'flex-end'} gap="none">
            <AppText
              tone={getReliabilityTone(reliabilityScore)}
              variant="figure"
            >
              {reliabilityScore === null
                ? MISSING_VALUE
                : formatNumber(reliabilityScore)}
            </AppText>
            <AppText tone="muted" variant="caption">
              Reliability
            </AppText>
          </Column>
        )
      }
    />
  );
}
