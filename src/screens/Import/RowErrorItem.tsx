import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { AppText, Column, Icon, Row } from '@/components';
import type { Schema } from '@/data';
import { formatNumber, joinDetails } from '@/utils';

import { describeRowError, FIELD_LABELS } from './problemText';

interface Props {
  error: Schema<'ImportRowError'>;
  /** A record from booking software has no row to look up, so its id names it. */
  isFromFile?: boolean;
}

export function RowErrorItem({
  error,
  isFromFile = true,
}: Props): ReactElement {
  const { column, externalId, field, row } = error;
  const subject = isFromFile
    ? `Row ${formatNumber(row)}`
    : `Booking ${externalId ?? `number ${formatNumber(row)}`}`;
  const columnLabel = field && column === field ? FIELD_LABELS[field] : column;

  return (
    <Row accessible align="flex-start">
      <Icon icon={CircleAlert} tone="negative" />
      <Column fill gap="none">
        <AppText variant="bodyStrong">
          {joinDetails(subject, columnLabel)}
        </AppText>
        <AppText tone="muted">{describeRowError(error)}</AppText>
      </Column>
    </Row>
  );
}
