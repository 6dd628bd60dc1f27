import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { AppText, Column, Icon, Row } from '@/components';
import type { Schema } from '@/data';
import { formatNumber, joinDetails } from '@/utils';

import { describeRowError, FIELD_LABELS } from './problemText';

interface Props {
  error: Schema<'ImportRowError'>;
  /** `Record` for data that was not a file. */
  rowLabel?: 'Record' | 'Row';
}

export function RowErrorItem({ error, rowLabel = 'Row' }: Props): ReactElement {
  const { column, field, row } = error;
  const columnLabel = field && column === field ? FIELD_LABELS[field] : column;

  return (
    <Row accessible align="flex-start">
      <Icon icon={CircleAlert} tone="negative" />
      <Column fill gap="none">
        <AppText variant="bodyStrong">
          {joinDetails(`${rowLabel} ${formatNumber(row)}`, columnLabel)}
        </AppText>
        <AppText tone="muted">{describeRowError(error)}</AppText>
      </Column>
    </Row>
  );
}
