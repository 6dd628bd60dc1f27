import { zodResolver } from '@hookform/resolvers/zod';
import { Info } from 'luxon';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  AppText,
  Button,
  DateField,
  ListCard,
  ListSkeleton,
  NoticeBanner,
  QueryContent,
  RadioRow,
  SectionHeader,
  SelectField,
  showToast,
  StackScreen,
  Stepper,
  useDiscardGuard,
} from '@/components';
import type { Schema } from '@/data';
import { useOrganization, useUpdateOrganization } from '@/hooks/organization';
import { usePayPeriods } from '@/hooks/payroll';
import { useIsReadOnly } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { ErrorNotice, TrialBanner } from '@/screens/shared';
import { addDays, DISPLAY_LOCALE, formatDate, formatDuration } from '@/utils';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_WEEK = 7 * 24 * MINUTES_PER_HOUR;

const FREQUENCIES = [
  { subtitle: '52 periods a year', title: 'Every week', value: 'weekly' },
  {
    subtitle: '26 periods a year',
    title: 'Every two weeks',
    value: 'biweekly',
  },
  {
    subtitle: '1st to 15th, and 16th to month end',
    title: 'Twice a month',
    value: 'semimonthly',
  },
  { subtitle: 'Calendar months', title: 'Every month', value: 'monthly' },
] as const;

const WEEKDAY_OPTIONS = Info.weekdays('long', { locale: DISPLAY_LOCALE }).map(
  (label, index) => ({
    label,
    value: String(index + 1),
  }),
);

const schema = z.object({
  overtimeThresholdMinutes: z.number(),
  payPeriod: z.enum(FREQUENCIES.map(({ value }) => value)),
  payPeriodAnchor: z.string(),
  workweekStartDay: z.string().transform(Number),
});

function toFormValues(
  organization: Schema<'Organization'>,
): z.input<typeof schema> {
  return {
    overtimeThresholdMinutes: organization.overtimeThresholdMinutes,
    payPeriod: organization.payPeriod,
    payPeriodAnchor: organization.payPeriodAnchor,
    workweekStartDay: String(organization.workweekStartDay),
  };
}

export function PayScheduleScreen({
  navigation,
}: ScreenProps<'PaySchedule'>): ReactElement {
  const query = useOrganization();
  const updateOrganization = useUpdateOrganization();
  const isReadOnly = useIsReadOnly();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      overtimeThresholdMinutes: 0,
      payPeriod: 'biweekly' as const,
      payPeriodAnchor: '',
      workweekStartDay: '',
    },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
    values: query.data && toFormValues(query.data),
  });
  const { dirtyFields, isDirty } = formState;
  const frequency = useWatch({ control, name: 'payPeriod' });
  const { allowLeave, discardSheet } = useDiscardGuard(isDirty);

  const submitForm = handleSubmit((values) =>
    updateOrganization.mutate(values, {
      onSuccess: () => {
        allowLeave();
        navigation.goBack();
        showToast('Pay schedule saved');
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
              disabled={!isDirty}
              label="Save changes"
              onPress={submitForm}
            />
          </>
        )
      }
      title="Pay schedule"
    >
      <TrialBanner />
      <QueryContent
        query={query}
        skeleton={<ListSkeleton count={4} leading="none" />}
      >
        {() => (
          <>
            <SectionHeader title="How often you pay" />
            <Controller
              control={control}
              name="payPeriod"
              render={({ field }) => (
                <ListCard>
                  {FREQUENCIES.map(({ value, ...labels }) => (
                    <RadioRow
                      {...labels}
                      checked={field.value === value}
                      disabled={isReadOnly}
                      key={value}
                      onPress={() => field.onChange(value)}
                    />
                  ))}
                </ListCard>
              )}
            />
            {(frequency === 'weekly' || frequency === 'biweekly') && (
              <DateField
                control={control}
                disabled={isReadOnly}
                hint="Any past or future period will do. The others line up with it."
                label="First day of a period"
                maximumDate="2099-12-31"
                minimumDate="2000-01-01"
                name="payPeriodAnchor"
              />
            )}
            {(dirtyFields.payPeriod === true ||
              dirtyFields.payPeriodAnchor === true) && <ScheduleChangeNotice />}
            <SectionHeader title="Overtime" />
            <ListCard>
              <Controller
                control={control}
                name="overtimeThresholdMinutes"
                render={({ field }) => (
                  <Stepper
                    disabled={isReadOnly}
                    formatValue={formatDuration}
                    label="Weekly limit"
                    max={MINUTES_PER_WEEK}
                    min={MINUTES_PER_HOUR}
                    onChange={field.onChange}
                    step={MINUTES_PER_HOUR / 2}
                    value={field.value}
                  />
                )}
              />
            </ListCard>
            <SelectField
              control={control}
              disabled={isReadOnly}
              label="Workweek starts on"
              name="workweekStartDay"
              options={WEEKDAY_OPTIONS}
            />
            <AppText tone="muted" variant="caption">
              Hours over the limit are listed as overtime, and your payroll
              provider adds the premium. Locked periods keep their figures.
            </AppText>
          </>
        )}
      </QueryContent>
      {discardSheet}
    </StackScreen>
  );
}

function ScheduleChangeNotice(): null | ReactElement {
  const periods = usePayPeriods().data;
  if (!periods) {
    return null;
  }
  const lastLockedPeriod = periods.find((period) => period.locked);
  const message = lastLockedPeriod
    ? `The new schedule starts on ${formatDate(addDays(lastLockedPeriod.endDate, 1), undefined, 'monthDay')}, after your last locked period. Its first period may be shorter.`
    : 'No period is locked, so past hours move to the new schedule too. Lock the periods that you already paid first.';

  return <NoticeBanner message={message} />;
}
