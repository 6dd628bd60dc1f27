import type { ReactElement } from 'react';

import { FormSkeleton, QueryPlaceholder, StackScreen } from '@/components';
import { useTimesheetDetail } from '@/hooks/timesheets';
import type { ScreenProps } from '@/navigation/types';

import { TimeEntryForm } from './TimeEntryForm';

export function TimeEntryFormScreen({
  route,
}: ScreenProps<'TimeEntryForm'>): ReactElement {
  const query = useTimesheetDetail(route.params.shiftId);

  return query.data ? (
    <TimeEntryForm row={query.data.row} />
  ) : (
    <StackScreen title="Times">
      <QueryPlaceholder query={query} skeleton={<FormSkeleton count={3} />} />
    </StackScreen>
  );
}
