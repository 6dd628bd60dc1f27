import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { createId, invalidateTopics, TOPICS, type Schema } from '@/data';
import {
  getImportFailure,
  inspectFile,
  MAX_IMPORT_BYTES,
  uploadFile,
  type ImportOptions,
} from '@/data/services/imports';
import { usePlatformServices, type PickedFile } from '@/platform';

export type { ColumnMapping, DateOrder } from '@/data/services/imports';

/** A picked file, and what the owner has said about it so far. */
export interface ImportDraft extends ImportOptions {
  columns: Schema<'ImportColumns'>;
  file: PickedFile;
  /** Differs for each picked file. */
  id: string;
}

export interface ImportReport {
  createdAtMs: number;
  result: Schema<'ImportResult'>;
}

export interface FileRefusal extends Partial<
  Pick<Schema<'ImportFailure'>, 'column' | 'row'>
> {
  problem: 'unreadable' | Schema<'ImportFileProblem'>;
}

export type ImportStep =
  | { ambiguousDate: string; draft: ImportDraft; name: 'dateOrder' }
  | { draft: ImportDraft; name: 'mapping' }
  | { draft: ImportDraft; name: 'preview'; report: ImportReport }
  | { draft: ImportDraft; name: 'result'; report: ImportReport }
  | { name: 'start'; refusal?: FileRefusal };

export interface ImportFlow {
  chooseFile: () => void;
  confirmImport: (draft: ImportDraft) => void;
  editMapping: (draft: ImportDraft) => void;
  /** The failure of the last action. The step is unchanged, so the action can be repeated. */
  error: Error | null;
  isBusy: boolean;
  previewImport: (draft: ImportDraft) => void;
  step: ImportStep;
}

/** The steps from picking a CSV file to the result of its import. */
export function useImportFlow(): ImportFlow {
  const { filePicker } = usePlatformServices();
  const queryClient = useQueryClient();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const transition = useMutation({
    // A step holds the whole file.
    gcTime: 0,
    mutationFn: (loadStep: () => Promise<ImportStep>) =>
      loadStep().catch(convertRefusal),
    onSuccess: setStep,
  });

  async function loadFirstStep(): Promise<ImportStep> {
    const picked = await filePicker
      .pickFile({ maxBytes: MAX_IMPORT_BYTES })
      .catch(() => null);
    if (picked?.status === 'cancelled') {
      return step;
    }
    if (picked?.status !== 'picked') {
      return {
        name: 'start',
        refusal: { problem: picked ? 'too_large' : 'unreadable' },
      };
    }
    const draft = {
      columns: await inspectFile(picked.file.bytes),
      file: picked.file,
      id: createId(),
    };
    return draft.columns.needsMapping
      ? { draft, name: 'mapping' }
      : loadPreviewStep(draft);
  }

  async function loadResultStep(draft: ImportDraft): Promise<ImportStep> {
    const report = await createReport(draft, false);
    // Bookings move and cancel shifts, which reach most screens.
    void invalidateTopics(queryClient, TOPICS);
    return { draft, name: 'result', report };
  }

  return {
    chooseFile: () => transition.mutate(loadFirstStep),
    confirmImport: (draft) => transition.mutate(() => loadResultStep(draft)),
    editMapping: (draft) => {
      transition.reset();
      setStep({ draft, name: 'mapping' });
    },
    error: transition.error,
    isBusy: transition.isPending,
    previewImport: (draft) => transition.mutate(() => loadPreviewStep(draft)),
    step,
  };
}

async function loadPreviewStep(draft: ImportDraft): Promise<ImportStep> {
  const report = await createReport(draft, true);
  const ambiguousDate = report.result.errors.find(
    ({ problem }) => problem === 'ambiguous_date',
  )?.value;
  return ambiguousDate
    ? { ambiguousDate, draft, name: 'dateOrder' }
    : { draft, name: 'preview', report };
}

async function createReport(
  { dateOrder, file, mapping }: ImportDraft,
  dryRun: boolean,
): Promise<ImportReport> {
  const result = await uploadFile(file.bytes, { dateOrder, dryRun, mapping });
  return { createdAtMs: Date.now(), result };
}

function convertRefusal(error: unknown): ImportStep {
  const refusal = getImportFailure(error);
  if (!refusal) {
    throw error;
  }
  return { name: 'start', refusal };
}
