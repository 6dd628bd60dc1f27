import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';

import {
  Button,
  Card,
  ConfirmationSheet,
  IconTextRow,
  NoticeBanner,
  SectionHeader,
  StackScreen,
} from '@/components';
import { getErrorMessage, isApiError, type Schema } from '@/data';
import { useDeleteAccount } from '@/hooks/account';
import { useMe } from '@/hooks/session';

export function DeleteAccountScreen(): ReactElement {
  const memberships = useMe().data?.memberships ?? [];
  const { error, isPending, mutate } = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOwner = memberships.some(({ role }) => role === 'owner');

  return (
    <StackScreen
      footer={
        <>
          {error && (
            <NoticeBanner
              message={describeFailure(error, memberships)}
              title="Your account wasn’t deleted"
              tone="negative"
            />
          )}
          <Button
            label="Delete my account"
            onPress={() => setIsConfirming(true)}
            variant="destructive"
          />
        </>
      }
      title="Delete account"
    >
      {isOwner && !error && (
        <NoticeBanner message="If you’re an organization’s only owner, first make someone else an owner in Crew, or delete the organization in its settings." />
      )}
      <SectionHeader title="What is deleted" />
      <Card>
        <IconTextRow
          icon={KeyRound}
          text="Your e-mail, phone number and sign-in on every phone"
        />
        <IconTextRow
          icon={MapPinOff}
          text="The positions saved when you checked in and out"
        />
        <IconTextRow
          icon={CalendarX}
          text="Your upcoming shifts, availability and notifications"
        />
      </Card>
      <SectionHeader title="What is kept" />
      <Card>
        <IconTextRow
          icon={Archive}
          text="Each organization you worked for keeps your name, hours and pay as payroll records."
        />
      </Card>
      <ConfirmationSheet
        busy={isPending}
        confirmLabel="Delete permanently"
        destructive
        message="You’ll leave every organization and be signed out. This can’t be undone."
        onClose={() => setIsConfirming(false)}
        onConfirm={() =>
          mutate(undefined, { onError: () => setIsConfirming(false) })
        }
        title="Delete your account?"
        visible={isConfirming}
      />
    </StackScreen>
  );
}

function describeFailure(
  error: Error,
  memberships: Schema<'Membership'>[],
): string {
  const blockingMembership =
    isApiError(error, 'last_owner') &&
    memberships.find(
      ({ organizationId }) => organizationId === error.details.organizationId,
    );
  return blockingMembership
    ? `You’re the only owner of ${blockingMembership.organizationName}. Make someone else an owner, or delete the organization first.`
    : getErrorMessage(error);
}
