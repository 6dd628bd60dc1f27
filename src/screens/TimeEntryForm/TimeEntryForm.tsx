import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  NoticeBanner,
  showToast,
  StackScreen,
  useDiscardGuard,
} from '@/components';
import { getErrorMessage, isApiError, type Schema } from '@/data';
import { useCreationId } from '@/hooks/creationRetries';
import { useSaveTimeEntry } from '@/hooks/timesheets';
import {
  EditRestrictionNotice,
  ErrorNotice,
  formatRowTimes,
  getEventTitle,
} from '@/screens/shared';
import { joinDetails } from '@/utils';

import {
  buildEntrySchema,
  buildInitialValues,
  buildWrite,
  type EntryValues,
} from './entryValues';
import { NoteFields } from './NoteFields';
import { TimeFields } from './TimeFields';

export function TimeEntryForm({
  row,
}: {
  row: Schema<'TimesheetRow'>;
}): ReactElement {
  const navigation = useNavigation();
  const saving = useSaveTimeEntry();
  const getCreationId = useCreationId();
  const [initialEntry] = useState(row.timeEntry);
  // When someone else changes the entry, untouched fields follow, and touched ones keep their input.
  const form = useForm<EntryValues>({
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(buildEntrySchema(row)),
    values: buildInitialValues(row),
  });
  const hasInput = Object.keys(form.formState.dirtyFields).length > 0;
  const { allowLeave, discardSheet } = useDiscardGuard(hasInput);

  const hasConflict =
    row.timeEntry?.version !== initialEntry?.version &&
    !saving.isPending &&
    !saving.isSuccess;

  function finishSave(): void {
    showToast('Times saved');
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    saving.mutate(buildWrite(row, values, getCreationId(values)), {
      onError: (error) => {
        const field = getInvalidField(error);
        if (field) {
          form.setError(field, { message: getErrorMessage(error) });
        }
      },
      onSuccess: finishSave,
    }),
  );

  function renderNotice(): null | ReactElement {
    const { error } = saving;
    if (!row.canEdit) {
      return <EditRestrictionNotice row={row} />;
    }
    const isExplained =
      getInvalidField(error) !== null ||
      (hasConflict && isApiError(error, 'version_conflict'));
    if (error && !isExplained) {
      return <ErrorNotice error={error} />;
    }
    return hasConflict ? (
      <NoticeBanner
        message={`It now says: ${formatRowTimes(row)}. What you entered is still here.`}
        title="This timesheet just changed"
        tone="caution"
      />
    ) : null;
  }

  return (
    <StackScreen
      footer={
        <>
          {renderNotice()}
          <Button
            busy={saving.isPending}
            disabled={!row.canEdit}
            label={hasConflict ? 'Save anyway' : 'Save'}
            onPress={submitForm}
          />
        </>
      }
      gap="lg"
      subtitle={joinDetails(row.memberName, getEventTitle(row))}
      title={initialEntry ? 'Edit times' : 'Add times'}
    >
      <TimeFields form={form} row={row} />
      <NoteFields form={form} row={row} />
      {discardSheet}
    </StackScreen>
  );
}

/** Returns the time field that a refusal names, if it names one. */
function getInvalidField(error: unknown): 'checkInAt' | 'checkOutAt' | null {
  const field = isApiError(error) ? error.details.field : null;
  return field === 'checkInAt' || field === 'checkOutAt' ? field : null;
}
