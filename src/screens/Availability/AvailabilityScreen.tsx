import type { ReactElement } from 'react';

import { QueryContent, TabScreen } from '@/components';
import { useAvailability } from '@/hooks/availability';

import { AvailabilityEditor } from './AvailabilityEditor';
import { WeekSkeleton } from './WeekCard';

export function AvailabilityScreen(): ReactElement {
  const query = useAvailability();

  return (
    <TabScreen
      onRefresh={query.refetch}
      subtitle="When you can work each week"
      title="Availability"
    >
      <QueryContent query={query} skeleton={<WeekSkeleton />}>
        {({ rules }) => (
          <AvailabilityEditor
            isEditable
            noHoursMessage="You won’t be suggested for shifts until you add some. Tap a day to start."
            rules={rules}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
