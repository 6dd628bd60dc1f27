import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type * as DocumentPicker from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';

import type { FilePickerService, PickFileResult } from '../types';

export type DocumentPickerLibrary = Pick<
  typeof DocumentPicker,
  'errorCodes' | 'isErrorWithCode' | 'pick'
>;

export type FileReaderLibrary = Pick<typeof FileSystem, 'readFile' | 'unlink'>;

export function createFilePickerService(
  picker: DocumentPickerLibrary,
  fileSystem: FileReaderLibrary,
): FilePickerService {
  async function readDocument(
    { name, size, uri }: DocumentPicker.DocumentPickerResponse,
    maxBytes: number,
  ): Promise<PickFileResult> {
    const fileName = name ?? 'file';
    // iOS returns the percent-encoded URL of a temporary copy, and Android a content URI.
    const isCopy = Platform.OS === 'ios';
    const path = isCopy ? decodeURIComponent(uri) : uri;
    try {
      if (size !== null && size > maxBytes) {
        return { name: fileName, status: 'too_large' };
      }
      const bytes = toByteArray(await fileSystem.readFile(path, 'base64'));
      return bytes.length > maxBytes
        ? { name: fileName, status: 'too_large' }
        : {
            file: { bytes: bytes.buffer as ArrayBuffer, name: fileName },
            status: 'picked',
          };
    } finally {
      if (isCopy) {
        await Promise.allSettled([fileSystem.unlink(path)]);
      }
    }
  }

  return {
    async pickFile({ maxBytes }) {
      try {
        // No type filter: providers report CSV files under many MIME types.
        const [picked] = await picker.pick({ mode: 'import' });
        return await readDocument(picked, maxBytes);
      } catch (error) {
        if (
          picker.isErrorWithCode(error) &&
          error.code === picker.errorCodes.OPERATION_CANCELED
        ) {
          return { status: 'cancelled' };
        }
        throw error;
      }
    },
  };
}
