import { useState, type ReactElement } from 'react';

import { OptionPicker, RangeNavigator } from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { getToday, joinDetails } from '@/utils';

import { containsDate, formatPeriod } from './periods';

type PayPeriod = Schema<'PayPeriod'>;

type Props = {
  /** Receives the first date of the chosen period. */
  onSelect: (startDate: string) => void;
  /** Newest first. */
  periods: PayPeriod[];
  selectedPeriod: PayPeriod;
};

export function PeriodSelector({
  onSelect,
  periods,
  selectedPeriod,
}: Props): ReactElement {
  const today = getToday(useMembership().timezone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIndex = periods.indexOf(selectedPeriod);
  const nextPeriod = periods[selectedIndex - 1];
  const previousPeriod = periods[selectedIndex + 1];

  return (
    <>
      <RangeNavigator
        onChoose={() => setIsPickerOpen(true)}
        onNext={nextPeriod && (() => onSelect(nextPeriod.startDate))}
        onPrevious={
          previousPeriod && (() => onSelect(previousPeriod.startDate))
        }
        title={formatPeriod(selectedPeriod)}
        unitName="pay period"
      />
      <OptionPicker
        onClose={() => setIsPickerOpen(false)}
        onSelect={onSelect}
        options={periods.map((period) => ({
          description: joinDetails(
            containsDate(period, today) && 'Current',
            period.locked ? 'Locked' : 'Not locked',
          ),
          label: formatPeriod(period),
          value: period.startDate,
        }))}
        title="Pay period"
        value={selectedPeriod.startDate}
        visible={isPickerOpen}
      />
    </>
  );
}
