import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  AppText,
  Button,
  NoticeBanner,
  SectionHeader,
  SelectField,
  StackScreen,
  useDiscardGuard,
} from '@/components';
import type { ImportDraft, ImportFlow } from '@/hooks/imports';
import { ErrorNotice } from '@/screens/shared';
import { formatList, joinDetails } from '@/utils';

import { ChooseFileButton } from './ChooseFileButton';
import {
  convertToMapping,
  convertToValues,
  mappingSchema,
  NO_COLUMN,
  type MappingValues,
} from './mappingForm';
import { FIELD_LABELS } from './problemText';

interface FieldDefinition {
  /** Shown while no column is chosen. */
  hint?: string;
  label?: string;
  name: keyof MappingValues;
  /** The option for no column. A field without it is required. */
  noColumnLabel?: string;
}

const NOT_IN_FILE = 'Not in this file';

const SECTIONS: { fields: FieldDefinition[]; title: string }[] = [
  {
    fields: [
      {
        hint: 'A number or code that stays the same in every export.',
        name: 'externalId',
      },
      { name: 'clientName' },
      { name: 'locationName' },
    ],
    title: 'Booking',
  },
  {
    fields: [
      { label: 'Start date', name: 'startsAt' },
      { name: 'startTime', noColumnLabel: 'In the start date column' },
      {
        label: 'End date',
        name: 'endsAt',
        noColumnLabel: 'Same day, or the next if overnight',
      },
      { name: 'endTime', noColumnLabel: 'In the end date column' },
    ],
    title: 'When',
  },
  {
    fields: [
      { name: 'price', noColumnLabel: NOT_IN_FILE },
      { name: 'crewNeeded', noColumnLabel: NOT_IN_FILE },
      { name: 'status', noColumnLabel: NOT_IN_FILE },
      { name: 'updatedAt', noColumnLabel: NOT_IN_FILE },
    ],
    title: 'Optional',
  },
];

export function MappingStep({
  draft,
  flow,
}: {
  draft: ImportDraft;
  flow: ImportFlow;
}): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: convertToValues(draft.mapping ?? draft.columns.mapping),
    resolver: zodResolver(mappingSchema),
  });
  const values = useWatch({ control });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const columnOptions = draft.columns.columns.map(
    ({ header, sampleValues }) => ({
      description: joinDetails(...sampleValues) || 'This column is empty',
      label: header,
      value: header,
    }),
  );

  const missingLabels = SECTIONS.flatMap(({ fields }) => fields)
    .filter(({ name }) => name in formState.errors)
    .map(({ label, name }) => label ?? FIELD_LABELS[name]);

  const submitMapping = handleSubmit((validValues) =>
    flow.previewImport({
      ...draft,
      dateOrder: undefined,
      mapping: convertToMapping(validValues),
    }),
  );

  return (
    <StackScreen
      actions={<ChooseFileButton flow={flow} />}
      footer={
        <>
          {missingLabels.length > 0 && (
            <NoticeBanner
              message={`Choose a column for ${formatList(missingLabels)}.`}
              tone="negative"
            />
          )}
          <ErrorNotice error={flow.error} />
          <Button
            busy={flow.isBusy}
            label="Preview import"
            onPress={submitMapping}
          />
        </>
      }
      gap="lg"
      subtitle={draft.file.name}
      title="Match your columns"
    >
      <AppText tone="muted">
        Check which column holds each detail. Crewpin remembers this for your
        next file.
      </AppText>
      {SECTIONS.map(({ fields, title }) => (
        <Fragment key={title}>
          <SectionHeader title={title} variant="overline" />
          {fields.map(({ hint, label, name, noColumnLabel }) => (
            <SelectField
              control={control}
              hint={
                columnOptions.find(({ value }) => value === values[name])
                  ?.description ?? hint
              }
              key={name}
              label={label ?? FIELD_LABELS[name]}
              name={name}
              options={
                noColumnLabel
                  ? [
                      { label: noColumnLabel, value: NO_COLUMN },
                      ...columnOptions,
                    ]
                  : columnOptions
              }
              placeholder="Choose a column"
            />
          ))}
        </Fragment>
      ))}
      {discardSheet}
    </StackScreen>
  );
}
