import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  EMPTY_IDENTIFIER,
  IdentifierField,
  MoneyField,
  showToast,
  StackScreen,
  TextField,
  useDiscardGuard,
} from '@/components';
import { useCreationId } from '@/hooks/creationRetries';
import { useInviteMember } from '@/hooks/members';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { usePlatformServices } from '@/platform';
import { buildNameSchema, ErrorNotice, TrialBanner } from '@/screens/shared';
import { buildIdentifierSchema } from '@/utils';

import { AccessInput } from './AccessInput';
import { accessSchema, buildRateSchema, type Access } from './memberSchemas';

const DEFAULT_ACCESS: Access = { locationIds: null, role: 'crew' };

export function InviteMemberScreen({
  navigation,
}: ScreenProps<'InviteMember'>): ReactElement {
  const membership = useMembership();
  const { locale } = usePlatformServices();
  const isReadOnly = useIsReadOnly();
  const inviteMember = useInviteMember();
  const getCreationId = useCreationId();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: {
      access: DEFAULT_ACCESS,
      displayName: '',
      hourlyRateMinor: '',
      identifier: EMPTY_IDENTIFIER,
    },
    resolver: zodResolver(
      z.object({
        access: accessSchema,
        displayName: buildNameSchema('Enter their name.'),
        hourlyRateMinor: buildRateSchema(membership.currencyDigits),
        identifier: buildIdentifierSchema(locale.getRegion()),
      }),
    ),
  });
  const { allowLeave, discardSheet } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ access, ...values }) =>
    inviteMember.mutate(
      { ...values, ...access, id: getCreationId([values, access]) },
      {
        onSuccess: ({ displayName }) => {
          allowLeave();
          navigation.goBack();
          showToast(`Invite sent to ${displayName}`);
        },
      },
    ),
  );

  return (
    <StackScreen
      footer={
        <>
          <ErrorNotice error={inviteMember.error} />
          <Button
            busy={inviteMember.isPending}
            disabled={isReadOnly}
            icon={Send}
            label="Send invite"
            onPress={submitForm}
          />
        </>
      }
      gap="lg"
      subtitle="You can assign shifts before they accept"
      title="Invite someone"
    >
      <TrialBanner />
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        control={control}
        label="Full name"
        name="displayName"
        onSubmitEditing={() => setFocus('identifier')}
        returnKeyType="next"
        submitBehavior="submit"
      />
      <IdentifierField
        autoComplete="off"
        control={control}
        hint="They sign in with this."
        label="Invite by"
        name="identifier"
        onSubmitEditing={() => setFocus('hourlyRateMinor')}
        returnKeyType="next"
      />
      <MoneyField
        control={control}
        currencyFormat={membership}
        label="Hourly rate"
        name="hourlyRateMinor"
        returnKeyType="done"
        unit="per hour"
      />
      <Controller
        control={control}
        name="access"
        render={({ field, fieldState }) => (
          <AccessInput
            error={fieldState.error?.message}
            onChange={field.onChange}
            value={field.value}
          />
        )}
      />
      {discardSheet}
    </StackScreen>
  );
}
