import type { ReactElement } from 'react';

import { Avatar, Button, ListRow } from '@/components';
import type { Schema } from '@/data';
import { formatReliability, ShiftStatusChip } from '@/screens/shared';
import { joinDetails } from '@/utils';

import { formatConflict } from './crewOptions';

interface Props {
  /** The member's conflicting shift, when it belongs to this booking. */
  assignedShift?: Schema<'BookingShift'>;
  busy: boolean;
  disabled: boolean;
  onAssign: () => void;
  option: Schema<'CrewOption'>;
  timeZone: string;
}

export function CrewOptionRow({
  assignedShift,
  busy,
  disabled,
  onAssign,
  option,
  timeZone,
}: Props): ReactElement {
  const { conflict, declined, displayName } = option;
  const rowProps = {
    leading: <Avatar name={displayName} />,
    title: displayName,
  };

  if (assignedShift) {
    return (
      <ListRow
        {...rowProps}
        subtitle={formatReliability(option.reliabilityScore)}
        trailing={<ShiftStatusChip shift={assignedShift} />}
      />
    );
  }
  if (conflict) {
    return (
      <ListRow
        {...rowProps}
        subtitle={`${formatConflict(conflict, timeZone)}\n${formatReliability(option.reliabilityScore)}`}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      control={
        <Button
          accessibilityLabel={`Assign ${displayName}`}
          busy={busy}
          disabled={disabled}
          label="Assign"
          onPress={onAssign}
          size="compact"
          variant="secondary"
        />
      }
      subtitle={joinDetails(
        declined && 'Declined',
        formatReliability(option.reliabilityScore),
      )}
      subtitleTone={declined ? 'caution' : 'muted'}
    />
  );
}
