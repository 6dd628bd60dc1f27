import type { ReactElement } from 'react';

import { FormSkeleton, QueryPlaceholder, StackScreen } from '@/components';
import { useLocations } from '@/hooks/locations';
import { useShift } from '@/hooks/shifts';
import type { ScreenProps } from '@/navigation/types';

import { EditShiftForm } from './EditShiftForm';
import { NewShiftForm } from './NewShiftForm';

export function ShiftFormScreen({
  route,
}: ScreenProps<'ShiftForm'>): ReactElement {
  const shiftId = route.params?.shiftId;
  return shiftId === undefined ? (
    <NewShiftLoader />
  ) : (
    <EditShiftLoader key={shiftId} shiftId={shiftId} />
  );
}

function NewShiftLoader(): ReactElement {
  const query = useLocations();
  return query.data ? (
    <NewShiftForm locations={query.data} />
  ) : (
    <StackScreen title="New shift">
      <QueryPlaceholder query={query} skeleton={<FormSkeleton />} />
    </StackScreen>
  );
}

function EditShiftLoader({ shiftId }: { shiftId: string }): ReactElement {
  const query = useShift(shiftId);
  return query.data ? (
    <EditShiftForm shift={query.data} />
  ) : (
    <StackScreen title="Edit shift">
      <QueryPlaceholder query={query} skeleton={<FormSkeleton />} />
    </StackScreen>
  );
}
