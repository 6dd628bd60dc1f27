import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { QueryPlaceholder, TabScreen } from '@/components';
import { usePayPeriods } from '@/hooks/payroll';
import { useMembership } from '@/hooks/session';
import { containsDate, PeriodSelector } from '@/screens/shared';
import { getToday } from '@/utils';

import { HoursList, HoursSkeleton } from './HoursList';

export function HoursScreen(): ReactElement {
  const today = getToday(useMembership().timezone);
  const [selectedDate, setSelectedDate] = useState<null | string>(null);
  const periodsQuery = usePayPeriods();
  const periods = periodsQuery.data ?? [];
  const period =
    periods.find((candidate) =>
      containsDate(candidate, selectedDate ?? today),
    ) ?? periods[0];
  const previousPeriod = period && periods[periods.indexOf(period) + 1];

  return (
    <TabScreen
      scroll={false}
      subtitle="Your time and pay"
      title="Hours"
      toolbar={
        period && (
          <PeriodSelector
            onSelect={setSelectedDate}
            periods={periods}
            selectedPeriod={period}
          />
        )
      }
    >
      {period ? (
        <HoursList
          key={period.startDate}
          onRefresh={periodsQuery.refetch}
          onShowPrevious={
            previousPeriod && (() => setSelectedDate(previousPeriod.startDate))
          }
          period={period}
        />
      ) : (
        <View style={styles.placeholder}>
          <QueryPlaceholder query={periodsQuery} skeleton={<HoursSkeleton />} />
        </View>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: spacing.lg },
});
