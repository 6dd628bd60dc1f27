import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  ListCard,
  RadioRow,
  StackScreen,
} from '@/components';
import type { DateOrder, ImportDraft, ImportFlow } from '@/hooks/imports';
import { ErrorNotice } from '@/screens/shared';
import { formatDate } from '@/utils';

import { ChooseFileButton } from './ChooseFileButton';

const NUMERIC_DATE_PATTERN = /(\d{1,2})\D+(\d{1,2})\D+(\d{2,4})/;

interface Props {
  /** A value of the file that is a date in both orders, such as `04/05/2027 17:00`. */
  ambiguousDate: string;
  draft: ImportDraft;
  flow: ImportFlow;
}

export function DateOrderStep({
  ambiguousDate,
  draft,
  flow,
}: Props): ReactElement {
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [dateText = ambiguousDate, first = '', second = '', year = ''] =
    NUMERIC_DATE_PATTERN.exec(ambiguousDate) ?? [];

  return (
    <StackScreen
      actions={<ChooseFileButton flow={flow} />}
      footer={
        <>
          <ErrorNotice error={flow.error} />
          <Button
            busy={flow.isBusy}
            disabled={dateOrder === undefined}
            label="Preview import"
            onPress={() => flow.previewImport({ ...draft, dateOrder })}
          />
        </>
      }
      subtitle={draft.file.name}
      title="Which date is this?"
    >
      <Card>
        <Column align="center">
          <IconTile icon={CalendarSearch} size="large" />
          <AppText align="center" tabular variant="title">
            {dateText}
          </AppText>
          <AppText align="center" tone="muted">
            The dates in this file can be read two ways. Your answer applies to
            all of them.
          </AppText>
        </Column>
      </Card>
      <ListCard>
        <RadioRow
          checked={dateOrder === 'month_first'}
          onPress={() => setDateOrder('month_first')}
          subtitle="Month first"
          title={formatReading(year, first, second)}
        />
        <RadioRow
          checked={dateOrder === 'day_first'}
          onPress={() => setDateOrder('day_first')}
          subtitle="Day first"
          title={formatReading(year, second, first)}
        />
      </ListCard>
    </StackScreen>
  );
}

function formatReading(year: string, month: string, day: string): string {
  const date = [
    year.padStart(4, '20'),
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return formatDate(date, undefined, 'full');
}
