import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import {
  AppText,
  Avatar,
  AVATAR_SIZES,
  Button,
  Column,
  Row,
  Touchable,
} from '@/components';
import type { Schema } from '@/data';
import {
  ApproveButton,
  DurationStats,
  FlagChips,
  formatRowTimes,
  getApprovableEntry,
  hasDurationFlag,
  RowStateChip,
} from '@/screens/shared';

/** Below this window width, the figures need the space under the avatar. */
const MIN_WIDTH_FOR_INDENT = 375;
/** With less width than this for the member, the button or chip moves below. */
const MIN_MEMBER_WIDTH = 128;

interface Props {
  row: Schema<'TimesheetRow'>;
}

/** The name and the figures are separate targets, so that the button between them is not nested in one. */
export function TimesheetRowView({ row }: Props): ReactElement {
  const navigation = useNavigation();
  const { fontScale, width } = useWindowDimensions();

  function openDetail(): void {
    navigation.navigate('TimesheetDetail', { shiftId: row.shiftId });
  }

  return (
    <View testID="timesheet-row">
      <Row gap="sm" wrap>
        <Touchable
          onPress={openDetail}
          style={[styles.member, { flexBasis: MIN_MEMBER_WIDTH * fontScale }]}
        >
          <Avatar name={row.memberName} />
          <Column fill gap="none">
            <AppText numberOfLines={2} variant="bodyStrong">
              {row.memberName}
            </AppText>
            <AppText tone="muted" variant="caption">
              {formatRowTimes(row)}
            </AppText>
          </Column>
        </Touchable>
        <NextStep row={row} />
      </Row>
      <Touchable
        onPress={openDetail}
        style={[
          styles.figures,
          width / fontScale >= MIN_WIDTH_FOR_INDENT && styles.indented,
        ]}
      >
        <FlagChips flags={row.flags} />
        <DurationStats
          actualMinutes={row.actualMinutes}
          contractedMinutes={row.contractedMinutes}
          isFlagged={hasDurationFlag(row)}
        />
      </Touchable>
    </View>
  );
}

/** The action that the row waits for, or else its state. */
function NextStep({ row }: Props): ReactElement {
  const navigation = useNavigation();
  const entry = getApprovableEntry(row);

  if (entry) {
    return (
      <ApproveButton
        entry={entry}
        memberName={row.memberName}
        placement="row"
      />
    );
  }
  const needsCheckOut =
    row.actualMinutes === null && row.flags.includes('missing_checkout');
  if (row.canEdit && needsCheckOut) {
    return (
      <Button
        accessibilityLabel={`Add end time for ${row.memberName}`}
        label="Add end"
        onPress={() =>
          navigation.navigate('TimeEntryForm', { shiftId: row.shiftId })
        }
        size="compact"
        variant="secondary"
      />
    );
  }
  return <RowStateChip row={row} />;
}

const styles = StyleSheet.create({
  figures: {
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
  indented: { paddingLeft: AVATAR_SIZES.medium + spacing.md },
  member: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
