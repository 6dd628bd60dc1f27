import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';

import { AppText, Button, Card, Column, IconTile, Row } from '@/components';
import type { Schema } from '@/data';
import { useAcceptInvite } from '@/hooks/account';
import { useMe } from '@/hooks/session';
import { ErrorNotice, ROLE_LABELS } from '@/screens/shared';

type Emphasis = 'primary' | 'secondary';

/** A card for each of the user's invitations. Accepting one switches to its organization. */
export function PendingInvites({
  emphasis = 'secondary',
}: {
  emphasis?: Emphasis;
}): ReactElement {
  const invites = useMe().data?.invites ?? [];

  return (
    <>
      {invites.map((invite) => (
        <InviteCard emphasis={emphasis} invite={invite} key={invite.id} />
      ))}
    </>
  );
}

function InviteCard({
  emphasis,
  invite,
}: {
  emphasis: Emphasis;
  invite: Schema<'Invite'>;
}): ReactElement {
  const acceptInvite = useAcceptInvite();

  return (
    <Card gap="lg">
      <Row>
        <IconTile icon={MailOpen} />
        <Column fill gap="none">
          <AppText variant="heading">{invite.organizationName}</AppText>
          <AppText
            tone="muted"
            variant="caption"
          >{`Invited you as ${invite.displayName} · ${ROLE_LABELS[invite.role]}`}</AppText>
        </Column>
      </Row>
      <ErrorNotice error={acceptInvite.error} />
      <Button
        accessibilityLabel={`Accept invite from ${invite.organizationName}`}
        busy={acceptInvite.isPending}
        label="Accept invite"
        onPress={() => acceptInvite.mutate(invite.id)}
        size={emphasis === 'primary' ? 'regular' : 'compact'}
        variant={emphasis}
      />
    </Card>
  );
}
