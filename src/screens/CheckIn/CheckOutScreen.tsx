import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { Button, StackScreen } from '@/components';
import {
  hasEntry,
  hasOpenEntry,
  useCheckOutOnSite,
  useShift,
  type CheckOutRefusal,
} from '@/hooks/shifts';
import type { ScreenProps } from '@/navigation/types';
import { CallButton } from '@/screens/shared';

import { CheckOutForm } from './CheckOutForm';
import { explainError, LOCATING } from './explanations';
import { Headline } from './Headline';
import { Radar } from './Radar';
import { WorkedSummary } from './WorkedSummary';

/** Checks out as it opens. Where that needs a note, it shows the form. */
export function CheckOutScreen({
  navigation,
  route,
}: ScreenProps<'CheckOut'>): ReactElement {
  const { shiftId } = route.params;
  const { data: shift } = useShift(shiftId);
  const { error, isPending, mutate } = useCheckOutOnSite(shiftId);
  // It outlives its attempt, so that the form keeps its input during the next one.
  const [refusal, setRefusal] = useState<CheckOutRefusal | null>(null);
  const attemptCheckOut = useCallback(
    () => mutate(undefined, { onSuccess: setRefusal }),
    [mutate],
  );

  useEffect(attemptCheckOut, [attemptCheckOut]);

  if (shift && !hasOpenEntry(shift) && !isPending) {
    return (
      <StackScreen
        footer={<Button label="Done" onPress={() => navigation.popToTop()} />}
        title="Check out"
      >
        <WorkedSummary shift={shift} />
      </StackScreen>
    );
  }
  if (shift && hasEntry(shift) && refusal) {
    return (
      <CheckOutForm
        attempt={{ error, isPending, retry: attemptCheckOut }}
        refusal={refusal}
        shift={shift}
      />
    );
  }

  const { icon, message, title } = error
    ? explainError(error, 'check out')
    : LOCATING;
  return (
    <StackScreen
      footer={
        <>
          <Button
            busy={!error}
            icon={RefreshCw}
            label={error ? 'Try again' : 'Checking out'}
            onPress={attemptCheckOut}
          />
          {error && shift?.lead && (
            <CallButton label="Call your lead" phone={shift.lead.phone} />
          )}
        </>
      }
      title="Check out"
    >
      <Radar
        icon={icon}
        isSearching={!error}
        radiusM={shift?.location.radiusM}
      />
      <Headline message={message} title={title} />
    </StackScreen>
  );
}
