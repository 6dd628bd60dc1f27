import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  AppText,
  Button,
  Column,
  FormSkeleton,
  ListCard,
  ListRow,
  QueryContent,
  SectionHeader,
  SelectField,
  showToast,
  StackScreen,
  Stepper,
  TextField,
  useDiscardGuard,
} from '@/components';
import {
  useOrganization,
  useRegionalOptions,
  useUpdateOrganization,
} from '@/hooks/organization';
import { useIsReadOnly } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { buildNameSchema, ErrorNotice, TrialBanner } from '@/screens/shared';
import { formatDuration, formatTimeZone } from '@/utils';

import { DeleteOrganizationSheet } from './DeleteOrganizationSheet';

const MAX_MARGIN_MINUTES = 720;
const MARGIN_STEP_MINUTES = 15;

const MARGIN_FIELDS = [
  { hint: 'Before the event', label: 'Setup', name: 'setupMinutes' },
  { hint: 'After the event', label: 'Teardown', name: 'teardownMinutes' },
] as const;

const schema = z.object({
  name: buildNameSchema('Enter your business’s name.'),
  setupMinutes: z.number(),
  teardownMinutes: z.number(),
  timezone: z.string(),
});

export function OrganizationSettingsScreen({
  navigation,
}: ScreenProps<'OrganizationSettings'>): ReactElement {
  const query = useOrganization();
  const timeZones = useRegionalOptions().data?.timeZones;
  const updateOrganization = useUpdateOrganization();
  const isReadOnly = useIsReadOnly();
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: '',
      setupMinutes: 0,
      teardownMinutes: 0,
      timezone: '',
    },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
    values: query.data && schema.parse(query.data),
  });
  const { allowLeave, discardSheet } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) =>
    updateOrganization.mutate(values, {
      onSuccess: () => {
        allowLeave();
        navigation.goBack();
        showToast('Organization saved');
      },
    }),
  );

  return (
    <StackScreen
      footer={
        !isReadOnly && (
          <>
            <ErrorNotice error={updateOrganization.error} />
            <Button
              busy={updateOrganization.isPending}
              disabled={!formState.isDirty}
              label="Save changes"
              onPress={submitForm}
            />
          </>
        )
      }
      title="Organization settings"
    >
      <TrialBanner />
      <QueryContent query={query} skeleton={<FormSkeleton />}>
        {({ name, timezone }) => (
          <>
            <Column gap="lg">
              <TextField
                autoCapitalize="words"
                control={control}
                disabled={isReadOnly}
                label="Business name"
                name="name"
                returnKeyType="done"
              />
              <SelectField
                control={control}
                disabled={isReadOnly || !timeZones}
                hint="For timesheets, payroll and reports, and the default for locations."
                label="Time zone"
                name="timezone"
                options={timeZones ?? []}
                placeholder={formatTimeZone(timezone)}
              />
            </Column>
            <SectionHeader title="Time around each event" />
            <ListCard>
              {MARGIN_FIELDS.map(({ name: fieldName, ...labels }) => (
                <Controller
                  control={control}
                  key={fieldName}
                  name={fieldName}
                  render={({ field }) => (
                    <Stepper
                      {...labels}
                      disabled={isReadOnly}
                      formatValue={formatDuration}
                      max={MAX_MARGIN_MINUTES}
                      min={0}
                      onChange={field.onChange}
                      step={MARGIN_STEP_MINUTES}
                      value={field.value}
                    />
                  )}
                />
              ))}
            </ListCard>
            <AppText tone="muted" variant="caption">
              Added to the shifts that you assign from now on.
            </AppText>
            <ListCard>
              <ListRow
                icon={Trash}
                onPress={() => setIsDeleting(true)}
                title="Delete organization"
                tone="negative"
              />
            </ListCard>
            {isDeleting && (
              <DeleteOrganizationSheet
                onClose={() => setIsDeleting(false)}
                organizationName={name}
              />
            )}
          </>
        )}
      </QueryContent>
      {discardSheet}
    </StackScreen>
  );
}
