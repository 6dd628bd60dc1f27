import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  ConfirmationSheet,
  DateTimeInput,
  FieldFrame,
  FormSheet,
  showToast,
} from '@/components';
import { getErrorMessage } from '@/data';
import { useSaveAvailability } from '@/hooks/availability';
import { addDays, countDays, formatCount, formatDateRange } from '@/utils';

import {
  addException,
  createDaysOff,
  removeException,
  type DateException,
} from './dateExceptions';
import type { Rule } from './weeklyRules';

const MAX_DAY_COUNT = 366;

interface Props {
  /** Absent for new dates. */
  exception?: DateException;
  memberId: string | undefined;
  onClose: () => void;
  rules: readonly Rule[];
  today: string;
}

export function DaysOffSheet({
  exception,
  memberId,
  onClose,
  rules,
  today,
}: Props): ReactElement {
  const save = useSaveAvailability(memberId);
  const [initialDraft] = useState(
    exception ?? createDaysOff({ from: today, to: today }),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isRemoving, setIsRemoving] = useState(false);
  const dayCount = countDays(draft);
  const rangeError =
    dayCount > MAX_DAY_COUNT ? 'Choose at most a year.' : undefined;
  const errorMessage = save.error && getErrorMessage(save.error);
  const otherRules = exception ? removeException(rules, exception) : [...rules];

  function saveRules(nextRules: Rule[], message: string): void {
    save.mutate(nextRules, {
      onSuccess: () => {
        onClose();
        showToast(message);
      },
    });
  }

  function saveDates(): void {
    if (rangeError === undefined) {
      saveRules(addException(otherRules, draft, today), 'Dates saved');
    }
  }

  return (
    <FormSheet
      busy={save.isPending}
      errorMessage={errorMessage}
      isDirty={draft !== initialDraft}
      onClose={onClose}
      onSubmit={saveDates}
      title={draft.available ? 'Extra days' : 'Days off'}
    >
      <FieldFrame label="First day">
        <DateTimeInput
          label="First day"
          minimumDate={today}
          mode="date"
          onChange={(from) =>
            setDraft({
              ...draft,
              from,
              to: from > draft.to || dayCount === 1 ? from : draft.to,
            })
          }
          value={draft.from}
        />
      </FieldFrame>
      <FieldFrame
        error={rangeError}
        hint={formatCount(dayCount, 'day')}
        label="Last day"
      >
        <DateTimeInput
          invalid={rangeError !== undefined}
          label="Last day"
          maximumDate={addDays(draft.from, MAX_DAY_COUNT - 1)}
          minimumDate={draft.from}
          mode="date"
          onChange={(to) =>
            setDraft({ ...draft, from: to < draft.from ? to : draft.from, to })
          }
          value={draft.to}
        />
      </FieldFrame>
      <AppText tone="muted" variant="caption">
        Shifts that are already assigned on these days stay until they are
        declined or removed.
      </AppText>
      {exception && (
        <Button
          icon={Trash}
          label="Remove these dates"
          onPress={() => setIsRemoving(true)}
          size="compact"
          variant="destructive"
        />
      )}
      <ConfirmationSheet
        busy={save.isPending}
        confirmLabel="Remove"
        destructive
        errorMessage={errorMessage}
        message={`The weekly hours will apply again on ${formatDateRange(initialDraft)}.`}
        onClose={() => setIsRemoving(false)}
        onConfirm={() => saveRules(otherRules, 'Dates removed')}
        title="Remove these dates?"
        visible={isRemoving}
      />
    </FormSheet>
  );
}
