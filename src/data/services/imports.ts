import {
  api,
  isApiError,
  type Page,
  type QueryParameters,
  type Schema,
} from '@/data';

export type ColumnMapping = Partial<Record<Schema<'ImportField'>, string>>;

export type DateOrder = NonNullable<
  QueryParameters<'post', '/bookings/import'>['dateOrder']
>;

export interface ImportOptions {
  dateOrder?: DateOrder;
  /** Without it, the server uses the standard headers or the remembered mapping. */
  mapping?: ColumnMapping;
}

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

const CONTENT_TYPE = 'text/csv';

export function inspectFile(
  bytes: ArrayBuffer,
): Promise<Schema<'ImportColumns'>> {
  return api.upload('/bookings/import/columns', {
    bytes,
    contentType: CONTENT_TYPE,
  });
}

/** A file without a valid row also resolves, to a result that has only errors. */
export async function uploadFile(
  bytes: ArrayBuffer,
  { dateOrder, dryRun, mapping }: ImportOptions & { dryRun: boolean },
): Promise<Schema<'ImportResult'>> {
  try {
    return await api.upload('/bookings/import', {
      bytes,
      contentType: CONTENT_TYPE,
      query: { ...mapping, dateOrder, dryRun },
    });
  } catch (error) {
    if (isApiError(error, 'validation_failed') && 'errors' in error.details) {
      return error.details as Schema<'ImportResult'>;
    }
    throw error;
  }
}

/** Returns why the server refused a whole file, when that is the cause of `error`. */
export function getImportFailure(
  error: unknown,
): Schema<'ImportFailure'> | undefined {
  return isApiError(error)
    ? (error.details.failure as Schema<'ImportFailure'> | undefined)
    : undefined;
}

export function downloadTemplate(): Promise<ArrayBuffer> {
  return api.download('/bookings/import/template');
}

export function fetchImportRuns(
  query: QueryParameters<'get', '/imports'>,
  signal: AbortSignal,
): Promise<Page<Schema<'ImportRun'>>> {
  return api.get('/imports', { query, signal });
}

export function fetchImportKeyStatus(
  signal: AbortSignal,
): Promise<Schema<'ImportKeyStatus'>> {
  return api.get('/organization/import-key', { signal });
}

export function createImportKey(): Promise<Schema<'NewImportKey'>> {
  return api.post('/organization/import-key');
}
