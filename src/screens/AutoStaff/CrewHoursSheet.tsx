import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import {
  AppText,
  Avatar,
  BottomSheet,
  Column,
  ListRow,
  ProgressBar,
} from '@/components';
import type { Schema } from '@/data';
import { formatDuration, formatMonth, joinDetails } from '@/utils';

type MemberLoad = Schema<'MemberLoad'>;
type Props = { onClose: () => void; plan: Schema<'StaffPlan'> };

/** Each member's hours in the month, most first. */
export function CrewHoursSheet({ onClose, plan }: Props): ReactElement {
  const navigation = useNavigation();
  const members = [...plan.members].sort(
    (a, b) => getTotalMinutes(b) - getTotalMinutes(a),
  );
  const maxMinutes = Math.max(
    1,
    ...members.map((member) => getTotalMinutes(member)),
  );

  function openAvailability(memberId: string): void {
    onClose();
    navigation.navigate('MemberAvailability', { memberId });
  }

  return (
    <BottomSheet
      layout="list"
      onClose={onClose}
      subtitle={`In ${formatMonth(plan.month)}, with suggestions`}
      title="Crew hours"
      visible
    >
      <FlashList
        data={members}
        keyExtractor={(member) => member.id}
        renderItem={({ item: member }) => (
          <Column gap="sm" style={styles.row}>
            <ListRow
              leading={<Avatar name={member.displayName} />}
              onPress={
                member.hasAvailability
                  ? undefined
                  : () => openAvailability(member.id)
              }
              subtitle={describeLoad(member)}
              subtitleTone={member.hasAvailability ? 'muted' : 'caution'}
              title={member.displayName}
              trailing={
                getTotalMinutes(member) > 0 ? (
                  <AppText variant="figure">
                    {formatDuration(getTotalMinutes(member))}
                  </AppText>
                ) : undefined
              }
            />
            {getTotalMinutes(member) > 0 && (
              <ProgressBar
                label={`Hours of ${member.displayName}`}
                progress={getTotalMinutes(member) / maxMinutes}
              />
            )}
          </Column>
        )}
      />
    </BottomSheet>
  );
}

function getTotalMinutes({
  proposedMinutes,
  scheduledMinutes,
}: MemberLoad): number {
  return proposedMinutes + scheduledMinutes;
}

function describeLoad({
  hasAvailability,
  proposedMinutes,
  scheduledMinutes,
}: MemberLoad): string {
  if (!hasAvailability) {
    return 'No availability set';
  }
  return (
    joinDetails(
      scheduledMinutes > 0 && `${formatDuration(scheduledMinutes)} assigned`,
      proposedMinutes > 0 && `${formatDuration(proposedMinutes)} suggested`,
    ) || 'No shifts'
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
