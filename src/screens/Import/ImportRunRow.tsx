import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components';
import type { Schema } from '@/data';
import { formatNumber, formatTimeAgo, joinDetails } from '@/utils';

type ImportRun = Schema<'ImportRun'>;

export function describeRunOrigin({ createdAt, source }: ImportRun): string {
  return joinDetails(
    source === 'csv' ? 'CSV file' : 'Your software',
    formatTimeAgo(createdAt),
  );
}

export function ImportRunRow({
  onShowErrors,
  run,
}: {
  onShowErrors: () => void;
  run: ImportRun;
}): ReactElement {
  const hasErrors = run.errorCount > 0;

  return (
    <ListRow
      icon={run.source === 'csv' ? FileSpreadsheet : Plug}
      leading={
        hasErrors ? <IconTile icon={CircleAlert} tone="negative" /> : undefined
      }
      onPress={hasErrors ? onShowErrors : undefined}
      subtitle={describeRunOrigin(run)}
      title={describeOutcome(run)}
    />
  );
}

function describeOutcome({
  createdCount,
  errorCount,
  failure,
  updatedCount,
}: ImportRun): string {
  if (failure) {
    return 'Import failed';
  }
  const parts = [
    createdCount > 0 && `${formatNumber(createdCount)} new`,
    updatedCount > 0 && `${formatNumber(updatedCount)} changed`,
    errorCount > 0 && `${formatNumber(errorCount)} skipped`,
  ];
  return parts.filter(Boolean).join(', ') || 'No changes';
}
