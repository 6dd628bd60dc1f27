import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Avatar, Button, Column, ListRow, Row } from '@/components';
import type { Schema } from '@/data';
import { CallButton } from '@/screens/shared';

type Props = {
  busy: boolean;
  candidate: Schema<'Candidate'>;
  disabled: boolean;
  isBestMatch: boolean;
  onAssign: () => void;
};

export function CandidateRow({
  busy,
  candidate,
  disabled,
  isBestMatch,
  onAssign,
}: Props): ReactElement {
  const { displayName, phone, reason } = candidate;

  return (
    <Column>
      <ListRow
        leading={<Avatar name={displayName} />}
        subtitle={reason}
        title={displayName}
      />
      <Row gap="sm">
        {phone ? (
          <CallButton
            accessibilityLabel={`Call ${displayName}`}
            fill
            label="Call"
            phone={phone}
            size="compact"
          />
        ) : null}
        <Button
          accessibilityLabel={`Assign ${displayName}`}
          busy={busy}
          disabled={disabled}
          fill
          icon={UserPlus}
          label="Assign"
          onPress={onAssign}
          size="compact"
          variant={isBestMatch ? 'primary' : 'secondary'}
        />
      </Row>
    </Column>
  );
}
