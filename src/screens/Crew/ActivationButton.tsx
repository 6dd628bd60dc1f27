import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmationSheet, NoticeBanner } from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly } from '@/hooks/session';

import { useMemberSheet, type MemberSheetProps } from './useMemberSheet';

export function ActivationButton({
  member,
}: {
  member: Schema<'Member'>;
}): ReactElement {
  const isReadOnly = useIsReadOnly();
  const [isConfirming, setIsConfirming] = useState(false);
  const openSheet = (): void => setIsConfirming(true);

  if (!member.hasAccount && !member.invitePending) {
    return (
      <NoticeBanner message="They have no account here any more. Their hours stay on record, and a new invite brings them back." />
    );
  }

  return (
    <>
      {member.active ? (
        <Button
          icon={UserX}
          label="Deactivate"
          onPress={openSheet}
          variant="destructive"
        />
      ) : (
        <Button
          disabled={isReadOnly}
          icon={UserCheck}
          label="Reactivate"
          onPress={openSheet}
        />
      )}
      {isConfirming && (
        <ActivationSheet
          member={member}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ActivationSheet(props: MemberSheetProps): ReactElement {
  const { active, displayName } = props.member;
  const { saveChanges, sheetProps } = useMemberSheet(props);

  return active ? (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel="Deactivate"
      destructive
      message="They lose access at once and come off all upcoming shifts. Their past hours stay in payroll."
      onConfirm={() =>
        saveChanges({ active: false }, `${displayName} is deactivated`)
      }
      title={`Deactivate ${displayName}?`}
      visible
    />
  ) : (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel="Reactivate"
      message="They get their role and access back. Shifts that were removed need to be assigned again."
      onConfirm={() =>
        saveChanges({ active: true }, `${displayName} is active again`)
      }
      title={`Reactivate ${displayName}?`}
      visible
    />
  );
}
