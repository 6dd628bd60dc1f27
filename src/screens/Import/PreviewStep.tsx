import Columns from 'lucide-react-native/icons/columns-3';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';

import {
  Button,
  ListCard,
  ListRow,
  NoticeBanner,
  StackScreen,
  useDiscardGuard,
} from '@/components';
import type { ImportDraft, ImportFlow, ImportReport } from '@/hooks/imports';
import { ErrorNotice } from '@/screens/shared';
import { formatCount, formatList } from '@/utils';

import { ChooseFileButton } from './ChooseFileButton';
import { convertToValues, NO_COLUMN } from './mappingForm';
import { FIELD_LABELS } from './problemText';
import { CountTiles, ReportList } from './ReportList';

interface Props {
  draft: ImportDraft;
  flow: ImportFlow;
  report: ImportReport;
}

export function PreviewStep({ draft, flow, report }: Props): ReactElement {
  const { discardSheet } = useDiscardGuard(draft.mapping !== undefined);
  const { createdCount, unchangedCount, updatedCount } = report.result;
  const changeCount = createdCount + updatedCount;
  const hasValidRows = changeCount + unchangedCount > 0;

  /** The footer button shows the progress, so the refresh control need not wait. */
  function refreshPreview(): Promise<void> {
    if (!flow.isBusy) {
      flow.previewImport(draft);
    }
    return Promise.resolve();
  }

  const header = (
    <>
      <CountTiles result={report.result} />
      {!hasValidRows && (
        <NoticeBanner
          message="Check the columns, or fix the rows below and choose the file again."
          title="No row can be imported"
          tone="negative"
        />
      )}
      {hasValidRows && changeCount === 0 && (
        <NoticeBanner
          message="These bookings are already up to date."
          tone="positive"
        />
      )}
      <ListCard>
        <ListRow
          {...describeColumns(draft)}
          icon={Columns}
          onPress={flow.isBusy ? undefined : () => flow.editMapping(draft)}
          title="Columns"
        />
      </ListCard>
    </>
  );

  return (
    <StackScreen
      actions={hasValidRows && <ChooseFileButton flow={flow} />}
      footer={
        <>
          <ErrorNotice error={flow.error} />
          {hasValidRows ? (
            <Button
              busy={flow.isBusy}
              label={
                changeCount > 0
                  ? `Import ${formatCount(changeCount, 'booking')}`
                  : 'Finish'
              }
              onPress={() => flow.confirmImport(draft)}
            />
          ) : (
            <Button
              busy={flow.isBusy}
              icon={FolderOpen}
              label="Choose another file"
              onPress={flow.chooseFile}
            />
          )}
        </>
      }
      scroll={false}
      subtitle={draft.file.name}
      title="Preview"
    >
      <ReportList
        header={header}
        onRefresh={refreshPreview}
        renderLocation={({ name }) => (
          <ListRow
            icon={MapPinPlus}
            subtitle="Needs a pin after the import"
            title={name}
          />
        )}
        report={report}
      />
      {discardSheet}
    </StackScreen>
  );
}

function describeColumns({ columns, mapping }: ImportDraft): {
  subtitle: string;
  subtitleTone: 'caution' | 'muted';
} {
  const values = convertToValues(mapping ?? columns.mapping);
  const missingLabels = (['price', 'crewNeeded', 'status'] as const)
    .filter((field) => values[field] === NO_COLUMN)
    .map((field) => FIELD_LABELS[field].toLowerCase());
  return missingLabels.length > 0
    ? {
        subtitle: `None chosen for ${formatList(missingLabels)}`,
        subtitleTone: 'caution',
      }
    : { subtitle: 'All matched', subtitleTone: 'muted' };
}
