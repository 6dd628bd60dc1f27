import type { ReactElement } from 'react';

import { ConfirmationSheet, NoticeBanner } from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { ArrivalSheet } from '@/screens/shared';
import { getFirstName } from '@/utils';

import { getAssignmentWarning } from './crewOptions';

export type ShiftPhase = 'ended' | 'started' | 'upcoming';

interface Props {
  busy: boolean;
  endsAt: string;
  error: Error | null;
  onClose: () => void;
  onConfirm: (startsAt?: string) => void;
  option: Schema<'CrewOption'>;
  phase: ShiftPhase;
  timeZone: string;
}

/** The question before an assignment that has a warning, or comes after the start. */
export function AssignmentSheet({
  option,
  phase,
  ...sheetProps
}: Props): ReactElement {
  const { busy, error, onClose, onConfirm } = sheetProps;
  const warning = getAssignmentWarning(option);

  if (phase === 'started') {
    return (
      <ArrivalSheet {...sheetProps} memberName={option.displayName}>
        {warning ? <NoticeBanner message={warning} tone="caution" /> : null}
      </ArrivalSheet>
    );
  }
  return (
    <ConfirmationSheet
      busy={busy}
      confirmLabel="Assign anyway"
      errorMessage={error && getErrorMessage(error)}
      message={
        phase === 'ended'
          ? `This booking has ended. ${getFirstName(option.displayName)} counts as a no-show until you add their hours in Timesheets.`
          : `${warning ?? ''} They’ll be told about the shift, and can decline it.`
      }
      onClose={onClose}
      onConfirm={() => onConfirm()}
      title={`Assign ${option.displayName}?`}
      visible
    />
  );
}
