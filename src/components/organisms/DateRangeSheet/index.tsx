import { useState, type ReactElement } from 'react';

import { Button, Row } from '@/components/atoms';
import { ChoiceChip, FieldFrame } from '@/components/molecules';
import {
  countDays,
  formatCount,
  getCalendarRange,
  getToday,
  type DateRange,
} from '@/utils';

import { BottomSheet } from '../BottomSheet';
import { DateTimeInput } from '../DateTimeInput';

export type DateRangePreset = { label: string; range: DateRange };

export type DateRangeLimits = {
  maxDayCount?: number;
  minimumDate?: string;
  /** See `buildDateRangePresets`. */
  presets?: readonly DateRangePreset[];
};

type Props = DateRangeLimits & {
  onChange: (range: DateRange) => void;
  onClose: () => void;
  title?: string;
  value: DateRange;
  visible: boolean;
};

/** A preset applies at once; custom dates apply with the button. */
export function DateRangeSheet({
  visible,
  ...editorProps
}: Props): null | ReactElement {
  return visible ? <DateRangeEditor {...editorProps} /> : null;
}

export function buildDateRangePresets(timeZone: string): DateRangePreset[] {
  const today = getToday(timeZone);
  return [
    { label: 'This week', range: getCalendarRange('week', today) },
    { label: 'Last week', range: getCalendarRange('week', today, -1) },
    { label: 'This month', range: getCalendarRange('month', today) },
    { label: 'Last month', range: getCalendarRange('month', today, -1) },
    { label: 'This year', range: getCalendarRange('year', today) },
  ];
}

function DateRangeEditor({
  maxDayCount = Infinity,
  minimumDate,
  onChange,
  onClose,
  presets = [],
  title = 'Choose dates',
  value,
}: Omit<Props, 'visible'>): ReactElement {
  const [draft, setDraft] = useState(value);
  const dayCount = countDays(draft);
  const selectedPreset = presets.find(
    ({ range }) => range.from === draft.from && range.to === draft.to,
  );
  const error =
    dayCount > maxDayCount
      ? `Choose at most ${formatCount(maxDayCount, 'day')}.`
      : undefined;

  function applyRange(range: DateRange): void {
    onClose();
    onChange(range);
  }

  return (
    <BottomSheet
      footer={
        <Button
          disabled={error !== undefined}
          label="Apply"
          onPress={() => applyRange(draft)}
        />
      }
      onClose={onClose}
      title={title}
      visible
    >
      {presets.length > 0 && (
        <Row gap="sm" wrap>
          {presets.map(({ label, range }) => (
            <ChoiceChip
              key={label}
              label={label}
              onPress={() => applyRange(range)}
              selected={label === selectedPreset?.label}
            />
          ))}
        </Row>
      )}
      <FieldFrame label="From">
        <DateTimeInput
          label="From"
          minimumDate={minimumDate}
          mode="date"
          onChange={(from) =>
            setDraft(from > draft.to ? { from, to: from } : { ...draft, from })
          }
          value={draft.from}
        />
      </FieldFrame>
      <FieldFrame error={error} hint={formatCount(dayCount, 'day')} label="To">
        <DateTimeInput
          invalid={error !== undefined}
          label="To"
          minimumDate={minimumDate}
          mode="date"
          onChange={(to) =>
            setDraft(to < draft.from ? { from: to, to } : { ...draft, to })
          }
          value={draft.to}
        />
      </FieldFrame>
    </BottomSheet>
  );
}
