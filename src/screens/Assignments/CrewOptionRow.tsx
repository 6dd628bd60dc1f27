import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Avatar, Button, ListRow, StatusChip } from '@/components';
import type { Schema } from '@/data';
import { joinDetails } from '@/utils';

import {
  formatConflict,
  formatReliability,
  type CrewGroup,
} from './crewOptions';

interface Props {
  busy: boolean;
  disabled: boolean;
  group: CrewGroup;
  onAssign: () => void;
  option: Schema<'CrewOption'>;
  timeZone: string;
}

export function CrewOptionRow({
  busy,
  disabled,
  group,
  onAssign,
  option,
  timeZone,
}: Props): ReactElement {
  const { conflict, declined, displayName } = option;
  const rowProps = {
    leading: <Avatar name={displayName} />,
    title: displayName,
  };

  if (group === 'assigned') {
    return (
      <ListRow
        {...rowProps}
        subtitle={formatReliability(option)}
        trailing={<StatusChip icon={Check} label="Assigned" tone="positive" />}
      />
    );
  }
  if (conflict) {
    return (
      <ListRow
        {...rowProps}
        subtitle={`${formatConflict(conflict, timeZone)}\n${formatReliability(option)}`}
        trailing={<StatusChip icon={Clock} label="Busy" tone="muted" />}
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
          variant={group === 'available' ? 'primary' : 'secondary'}
        />
      }
      subtitle={joinDetails(declined && 'Declined', formatReliability(option))}
      subtitleTone={declined ? 'caution' : 'muted'}
    />
  );
}
