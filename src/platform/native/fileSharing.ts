import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import type Share from 'react-native-share';

import type { FileSharingService } from '../types';

export type FileWriterLibrary = Pick<
  typeof FileSystem,
  'CachesDirectoryPath' | 'exists' | 'mkdir' | 'unlink' | 'writeFile'
>;

export function createFileSharingService(
  fileSystem: FileWriterLibrary,
  share: Pick<typeof Share, 'open'>,
): FileSharingService {
  // react-native-share's Android FileProvider serves only the cache directory.
  const exportDirectory = `${fileSystem.CachesDirectoryPath}/exports`;

  return {
    async clearExportedFiles() {
      if (await fileSystem.exists(exportDirectory)) {
        await fileSystem.unlink(exportDirectory);
      }
    },
    async shareFile({ content, mimeType, name }) {
      // The name becomes part of a path and of a URL.
      const path = `${exportDirectory}/${name.replaceAll(/[^\w.-]+/g, '-')}`;
      await fileSystem.mkdir(exportDirectory);
      await (typeof content === 'string'
        ? fileSystem.writeFile(path, content, 'utf8')
        : fileSystem.writeFile(
            path,
            fromByteArray(new Uint8Array(content)),
            'base64',
          ));
      const { success } = await share.open({
        failOnCancel: false,
        type: mimeType,
        url: `file://${path}`,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}
