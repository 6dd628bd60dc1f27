import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import {
  Button,
  Card,
  Column,
  DateTimeField,
  ListCard,
  Row,
  SwitchRow,
} from '@/components';
import type { Schema } from '@/data';
import { DurationStats } from '@/screens/shared';
import { formatTime, getMinutesBetween, getToday } from '@/utils';

import {
  canStayOpen,
  getCheckOut,
  isFuture,
  type EntryValues,
} from './entryValues';

export interface FieldsProps {
  form: UseFormReturn<EntryValues>;
  row: Schema<'TimesheetRow'>;
}

export function TimeFields({ form, row }: FieldsProps): ReactElement {
  const { control, setValue } = form;
  const [checkInAt, enteredCheckOut, isStillWorking] = useWatch({
    control,
    name: ['checkInAt', 'checkOutAt', 'isStillWorking'],
  });
  const checkOutAt = getCheckOut(row, {
    checkOutAt: enteredCheckOut,
    isStillWorking,
  });
  const minutes =
    checkInAt && checkOutAt ? getMinutesBetween(checkInAt, checkOutAt) : null;
  const hasEnded = !isFuture(row.endsAt);
  const fieldProps = {
    control,
    disabled: !row.canEdit,
    maximumDate: getToday(row.timezone),
    timeZone: row.timezone,
  };

  return (
    <>
      <Card>
        <DurationStats
          actualMinutes={minutes !== null && minutes >= 0 ? minutes : null}
          contractedMinutes={row.contractedMinutes}
        />
      </Card>
      <DateTimeField {...fieldProps} label="Check-in" name="checkInAt" />
      {checkOutAt !== null && (
        <Column gap="none">
          <DateTimeField
            {...fieldProps}
            defaultInstant={hasEnded ? row.endsAt : undefined}
            label="Check-out"
            name="checkOutAt"
          />
          {checkOutAt === '' && hasEnded && row.canEdit && (
            <Row>
              <Button
                label={`Use scheduled end, ${formatTime(row.endsAt, row.timezone)}`}
                onPress={() =>
                  setValue('checkOutAt', row.endsAt, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
                variant="link"
              />
            </Row>
          )}
        </Column>
      )}
      {canStayOpen(row) && (
        <ListCard>
          <SwitchRow
            disabled={!row.canEdit}
            onChange={(value) =>
              setValue('isStillWorking', value, { shouldDirty: true })
            }
            subtitle="Leave the check-out for later."
            title="Still working"
            value={isStillWorking}
          />
        </ListCard>
      )}
    </>
  );
}
