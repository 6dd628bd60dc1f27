import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { NoticeBanner, SelectField } from '@/components';
import { getErrorMessage } from '@/data';
import { useCrewOptions } from '@/hooks/assignments';
import { formatReliability } from '@/screens/shared';
import { getFirstName, joinDetails } from '@/utils';

import {
  CREW_GROUP_LABELS,
  formatConflict,
  getAssignmentWarning,
  getCrewGroup,
  sortCrewOptions,
} from './crewOptions';
import { buildScheduleSchema } from './scheduleSchema';
import { MAX_SHIFT_DAY_COUNT, type ShiftValues } from './shiftSchema';

const slotSchema = buildScheduleSchema(MAX_SHIFT_DAY_COUNT);

interface Props {
  control: Control<ShiftValues>;
  disabled: boolean;
  timeZone: string;
}

/** Picks the member of a shift without a booking, and warns when they are unavailable or busy. */
export function MemberField({
  control,
  disabled,
  timeZone,
}: Props): ReactElement {
  const values = useWatch({ control });
  const slot = slotSchema.safeParse(values).data;
  const { data: options, error, refetch } = useCrewOptions(slot);
  const selectedOption = options?.find(
    ({ memberId }) => memberId === values.memberId,
  );
  const warning =
    selectedOption &&
    (selectedOption.conflict
      ? `${getFirstName(selectedOption.displayName)} already has a shift then:\n${formatConflict(selectedOption.conflict, timeZone)}`
      : getAssignmentWarning(selectedOption));

  return (
    <>
      <SelectField
        control={control}
        disabled={disabled || !options}
        hint={
          slot
            ? undefined
            : 'Pick the location and times first, to see who is free.'
        }
        label="Crew member"
        name="memberId"
        options={sortCrewOptions(options ?? []).map((option) => ({
          description: joinDetails(
            CREW_GROUP_LABELS[getCrewGroup(option)],
            formatReliability(option.reliabilityScore),
          ),
          label: option.displayName,
          value: option.memberId,
        }))}
      />
      {error && (
        <NoticeBanner
          action={{ label: 'Retry', onPress: refetch }}
          message={getErrorMessage(error)}
          tone="negative"
        />
      )}
      {warning ? <NoticeBanner message={warning} tone="caution" /> : null}
    </>
  );
}
