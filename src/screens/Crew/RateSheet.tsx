import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { DateField, FormSheet, MoneyField, SwitchRow } from '@/components';
import { useMembership } from '@/hooks/session';
import { combineDateAndTime, formatMoneyInput, getToday } from '@/utils';

import { buildRateSchema } from './memberSchemas';
import { useMemberSheet, type MemberSheetProps } from './useMemberSheet';

export function RateSheet(props: MemberSheetProps): ReactElement {
  const { displayName, hourlyRateMinor } = props.member;
  const membership = useMembership();
  const { currencyDigits, timezone } = membership;
  const today = getToday(timezone);
  const { saveChanges, sheetProps } = useMemberSheet(props);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      isBackdated: false,
      rate:
        hourlyRateMinor === null
          ? ''
          : formatMoneyInput(hourlyRateMinor, currencyDigits),
      startDate: today,
    },
    resolver: zodResolver(
      z.object({
        isBackdated: z.boolean(),
        rate: buildRateSchema(currencyDigits),
        startDate: z
          .string()
          .refine((date) => date <= today, 'Choose today or an earlier day.'),
      }),
    ),
  });
  const { field: backdateField } = useController({
    control,
    name: 'isBackdated',
  });

  const submitForm = handleSubmit(({ isBackdated, rate, startDate }) =>
    saveChanges(
      {
        hourlyRateMinor: rate,
        rateEffectiveAt: isBackdated
          ? combineDateAndTime(startDate, '00:00', timezone)
          : undefined,
      },
      'Rate saved',
    ),
  );

  return (
    <FormSheet
      {...sheetProps}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      subtitle={displayName}
      title="Change rate"
    >
      <MoneyField
        control={control}
        currencyFormat={membership}
        hint={
          hourlyRateMinor === null
            ? 'A first rate also pays earlier hours, except in locked pay periods.'
            : undefined
        }
        label="Hourly rate"
        name="rate"
        returnKeyType="done"
        unit="per hour"
      />
      {hourlyRateMinor !== null && (
        <SwitchRow
          onChange={backdateField.onChange}
          subtitle="Otherwise it applies from their next check-in"
          title="Backdate this rate"
          value={backdateField.value}
        />
      )}
      {backdateField.value && (
        <DateField
          control={control}
          hint="Hours since this day are repriced, except in locked pay periods."
          label="Starting on"
          maximumDate={today}
          name="startDate"
          timeZone={timezone}
        />
      )}
    </FormSheet>
  );
}
