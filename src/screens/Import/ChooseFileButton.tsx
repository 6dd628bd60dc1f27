import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { IconButton } from '@/components';
import type { ImportFlow } from '@/hooks/imports';

export function ChooseFileButton({ flow }: { flow: ImportFlow }): ReactElement {
  return (
    <IconButton
      disabled={flow.isBusy}
      icon={FolderOpen}
      label="Choose another file"
      onPress={flow.chooseFile}
    />
  );
}
