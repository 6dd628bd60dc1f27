import type { ReactElement } from 'react';

import { AppText, BottomSheet, NoticeBanner } from '@/components';
import type { Schema } from '@/data';
import { formatCount, formatNumber } from '@/utils';

import { describeRunOrigin } from './ImportRunRow';
import { describeRefusal } from './problemText';
import { RowErrorItem } from './RowErrorItem';

export function RunErrorsSheet({
  onClose,
  run,
}: {
  onClose: () => void;
  run: Schema<'ImportRun'>;
}): ReactElement {
  const { errorCount, errors, failure, source } = run;
  const isFromFile = source === 'csv';

  return (
    <BottomSheet
      onClose={onClose}
      subtitle={describeRunOrigin(run)}
      title={
        failure
          ? 'Import failed'
          : `${formatCount(errorCount, isFromFile ? 'row' : 'booking')} skipped`
      }
      visible
    >
      {failure && (
        <NoticeBanner {...describeRefusal(failure)} tone="negative" />
      )}
      {errors.map((error) => (
        <RowErrorItem error={error} isFromFile={isFromFile} key={error.row} />
      ))}
      {!failure && errorCount > errors.length && (
        <AppText tone="muted">
          And {formatNumber(errorCount - errors.length)} more.
        </AppText>
      )}
    </BottomSheet>
  );
}
