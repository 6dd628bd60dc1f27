import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  Column,
  ConfirmationSheet,
  Row,
  showToast,
} from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useResendInvite, useRevokeInvite } from '@/hooks/members';
import { useIsReadOnly } from '@/hooks/session';
import { ErrorNotice } from '@/screens/shared';

interface Props {
  member: Schema<'Member'>;
  onRevoked: () => void;
}

export function InviteActions({ member, onRevoked }: Props): ReactElement {
  const isReadOnly = useIsReadOnly();
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();
  const [isConfirming, setIsConfirming] = useState(false);

  function finishRevocation(): void {
    setIsConfirming(false);
    onRevoked();
    showToast('Invite revoked');
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading">Waiting for them to accept</AppText>
        <AppText tone="muted">You can already assign them shifts.</AppText>
      </Column>
      <ErrorNotice error={resendInvite.error} />
      <Row>
        <Button
          accessibilityLabel="Revoke invite"
          disabled={isReadOnly}
          fill
          label="Revoke"
          onPress={() => setIsConfirming(true)}
          size="compact"
          variant="destructive"
        />
        <Button
          accessibilityLabel="Resend invite"
          busy={resendInvite.isPending}
          disabled={isReadOnly}
          fill
          label="Resend"
          onPress={() =>
            resendInvite.mutate(member.id, {
              onSuccess: () => showToast('Invite sent again'),
            })
          }
          size="compact"
        />
      </Row>
      <ConfirmationSheet
        busy={revokeInvite.isPending}
        confirmLabel="Revoke invite"
        destructive
        errorMessage={revokeInvite.error && getErrorMessage(revokeInvite.error)}
        message={`${member.displayName} won’t be able to join, and comes off any upcoming shifts. You can invite them again later.`}
        onClose={() => setIsConfirming(false)}
        onConfirm={() =>
          revokeInvite.mutate(member.id, { onSuccess: finishRevocation })
        }
        title="Revoke this invite?"
        visible={isConfirming}
      />
    </Card>
  );
}
