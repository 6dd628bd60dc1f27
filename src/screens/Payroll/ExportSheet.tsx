import FileClock from 'lucide-react-native/icons/file-clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/assets/theme';
import { BottomSheet, Column, ListRow, NoticeBanner } from '@/components';
import type { Schema } from '@/data';
import { downloadGustoCsv, downloadPayrollCsv } from '@/data/services/payroll';
import { useShareExport } from '@/hooks/useShareExport';
import { formatExportName, formatPeriod } from '@/screens/shared';

const FORMATS = [
  {
    download: downloadPayrollCsv,
    icon: FileSpreadsheet,
    prefix: 'payroll',
    subtitle:
      'Each person’s hours, overtime and pay, for a spreadsheet or any provider.',
    title: 'Plain CSV',
  },
  {
    download: downloadGustoCsv,
    icon: FileClock,
    prefix: 'gusto',
    subtitle:
      'Regular and overtime hours. Payroll names must match the ones in Gusto.',
    title: 'Gusto hours import',
  },
];

type Props = { onClose: () => void; period: Schema<'PayPeriod'> };

export function ExportSheet({ onClose, period }: Props): ReactElement {
  const { colors } = useTheme();
  const { isPending, mutate, variables } = useShareExport();

  return (
    <BottomSheet
      onClose={onClose}
      subtitle={formatPeriod(period)}
      title="Export payroll"
      visible
    >
      {!period.locked && (
        <NoticeBanner
          message="This period isn’t locked, so its figures can still change."
          tone="caution"
        />
      )}
      <Column gap="lg">
        {FORMATS.map(({ download, prefix, ...rowProps }) => {
          const fileName = formatExportName(prefix, period);
          // This sheet closes last: iOS dismisses a share sheet with the modal that presents it.
          const shareFile = (): void =>
            mutate(
              { download: () => download(period.id), fileName },
              { onSettled: onClose },
            );
          return (
            <ListRow
              {...rowProps}
              control={
                isPending && variables.fileName === fileName ? (
                  <ActivityIndicator
                    aria-label="Exporting"
                    color={colors.accent}
                  />
                ) : undefined
              }
              key={prefix}
              onPress={isPending ? undefined : shareFile}
            />
          );
        })}
      </Column>
    </BottomSheet>
  );
}
