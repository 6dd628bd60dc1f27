import { zodResolver } from '@hookform/resolvers/zod';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Column,
  FormSkeleton,
  ListCard,
  ListRow,
  Logo,
  QueryContent,
  SelectField,
  StackScreen,
  TextField,
  useDiscardGuard,
  type Option,
} from '@/components';
import { useCreationId } from '@/hooks/creationRetries';
import {
  useCreateOrganization,
  useRegionalOptions,
} from '@/hooks/organization';
import { useMe } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { usePlatformServices } from '@/platform';
import { buildNameSchema, ErrorNotice } from '@/screens/shared';

import { AccountLinks } from './AccountLinks';

/** The phone's default may be missing from the server's list. */
function buildOptionSchema(
  options: Option[] | undefined,
  message: string,
): z.ZodString {
  return z
    .string()
    .refine(
      (value) => options?.some((option) => option.value === value),
      message,
    );
}

export function CreateOrganizationScreen({
  navigation,
}: ScreenProps<'CreateOrganization'>): ReactElement {
  const { locale } = usePlatformServices();
  const existingMembership = useMe().data?.memberships[0];
  const optionsQuery = useRegionalOptions();
  const createOrganization = useCreateOrganization();
  const getCreationId = useCreationId();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: {
      currency: locale.getCurrency(),
      displayName: existingMembership?.displayName ?? '',
      name: '',
      timezone: locale.getTimeZone(),
    },
    resolver: zodResolver(
      z.object({
        currency: buildOptionSchema(
          optionsQuery.data?.currencies,
          'Choose a currency.',
        ),
        displayName: buildNameSchema('Enter your name.'),
        name: buildNameSchema('Enter your business’s name.'),
        timezone: buildOptionSchema(
          optionsQuery.data?.timeZones,
          'Choose a time zone.',
        ),
      }),
    ),
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);

  return (
    <StackScreen
      actions={!existingMembership && <Logo size="small" />}
      footer={
        <>
          <ErrorNotice error={createOrganization.error} />
          <Button
            busy={createOrganization.isPending}
            disabled={!optionsQuery.data}
            label="Start free trial"
            onPress={handleSubmit((values) =>
              createOrganization.mutate({
                ...values,
                id: getCreationId(values),
              }),
            )}
          />
        </>
      }
      gap="lg"
      subtitle="Free for 30 days. No card needed."
      title="Create your organization"
    >
      <QueryContent query={optionsQuery} skeleton={<FormSkeleton />}>
        {({ currencies, timeZones }) => (
          <Column gap="lg">
            <TextField
              autoCapitalize="words"
              control={control}
              label="Business name"
              name="name"
              onSubmitEditing={() => setFocus('displayName')}
              returnKeyType="next"
              submitBehavior="submit"
              textContentType="organizationName"
            />
            <TextField
              autoCapitalize="words"
              autoComplete="name"
              control={control}
              label="Your name"
              name="displayName"
              returnKeyType="done"
            />
            <SelectField
              control={control}
              label="Time zone"
              name="timezone"
              options={timeZones}
            />
            <SelectField
              control={control}
              hint="For prices and pay. It can’t be changed later."
              label="Currency"
              name="currency"
              options={currencies}
            />
          </Column>
        )}
      </QueryContent>
      {!existingMembership && (
        <ListCard>
          <ListRow
            icon={MailOpen}
            onPress={() =>
              navigation.navigate('AcceptInvite', undefined, { pop: true })
            }
            subtitle="Look for your invite instead"
            title="Joining a crew?"
          />
        </ListCard>
      )}
      <AccountLinks />
      {discardSheet}
    </StackScreen>
  );
}
