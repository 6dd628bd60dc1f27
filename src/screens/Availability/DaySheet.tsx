import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ChoiceChip,
  Column,
  FieldFrame,
  FormSheet,
  Row,
  SegmentedControl,
  showToast,
  type Option,
} from '@/components';
import { getErrorMessage } from '@/data';
import { useSaveAvailability } from '@/hooks/availability';

import { DEFAULT_RANGES, RangeEditor } from './RangeEditor';
import {
  ALL_DAY,
  getDaySchedule,
  isAllDay,
  replaceWeekdays,
  WEEKDAYS,
  type Rule,
  type TimeRange,
  type Weekday,
} from './weeklyRules';

type Mode = 'allDay' | 'hours' | 'off';

interface DayDraft {
  copyWeekdays: number[];
  /** Kept while another mode is selected, so that switching back loses nothing. */
  hours: TimeRange[];
  mode: Mode;
}

const MODE_OPTIONS: Option<Mode>[] = [
  { label: 'Set hours', value: 'hours' },
  { label: 'All day', value: 'allDay' },
  { label: 'Off', value: 'off' },
];

interface Props {
  memberId: string | undefined;
  onClose: () => void;
  rules: readonly Rule[];
  weekday: Weekday;
}

export function DaySheet({
  memberId,
  onClose,
  rules,
  weekday,
}: Props): ReactElement {
  const save = useSaveAvailability(memberId);
  const [initialDraft] = useState(() =>
    createDraft(getDaySchedule(rules, weekday.number).ranges),
  );
  const [draft, setDraft] = useState(initialDraft);
  const { copyWeekdays, hours, mode } = draft;

  function toggleCopy(number: number): void {
    setDraft({
      ...draft,
      copyWeekdays: copyWeekdays.includes(number)
        ? copyWeekdays.filter((other) => other !== number)
        : [...copyWeekdays, number],
    });
  }

  function saveDay(): void {
    const ranges = { allDay: [ALL_DAY], hours, off: [] }[mode];
    save.mutate(
      replaceWeekdays(rules, [weekday.number, ...copyWeekdays], ranges),
      {
        onSuccess: () => {
          onClose();
          showToast('Availability saved');
        },
      },
    );
  }

  return (
    <FormSheet
      busy={save.isPending}
      errorMessage={save.error && getErrorMessage(save.error)}
      isDirty={draft !== initialDraft}
      onClose={onClose}
      onSubmit={saveDay}
      subtitle="Repeats every week"
      title={weekday.name}
    >
      <Column gap="sm">
        <SegmentedControl
          label="Availability"
          onChange={(nextMode) => setDraft({ ...draft, mode: nextMode })}
          options={MODE_OPTIONS}
          value={mode}
        />
        {mode === 'hours' && (
          <RangeEditor
            onChange={(nextHours) => setDraft({ ...draft, hours: nextHours })}
            ranges={hours}
          />
        )}
      </Column>
      <FieldFrame
        hint={
          copyWeekdays.length > 0
            ? 'This replaces the hours of those days.'
            : undefined
        }
        label="Copy to other days"
      >
        <Row gap="sm" wrap>
          {WEEKDAYS.filter(({ number }) => number !== weekday.number).map(
            ({ name, number, shortName }) => (
              <View key={number} style={styles.chip}>
                <ChoiceChip
                  accessibilityLabel={`Copy to ${name}`}
                  label={shortName}
                  onPress={() => toggleCopy(number)}
                  role="checkbox"
                  selected={copyWeekdays.includes(number)}
                />
              </View>
            ),
          )}
        </Row>
      </FieldFrame>
    </FormSheet>
  );
}

/** A day without ranges opens with hours to edit, because that is why it was tapped. */
function createDraft(ranges: TimeRange[]): DayDraft {
  const hasAllDay = ranges.some((range) => isAllDay(range));
  return {
    copyWeekdays: [],
    hours: hasAllDay || ranges.length === 0 ? DEFAULT_RANGES : ranges,
    mode: hasAllDay ? 'allDay' : 'hours',
  };
}

const styles = StyleSheet.create({ chip: { flexBasis: '30%', flexGrow: 1 } });
