import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  StackScreen,
} from '@/components';
import {
  useShareTemplate,
  type FileRefusal,
  type ImportFlow,
} from '@/hooks/imports';
import { useIsReadOnly } from '@/hooks/session';
import { ErrorNotice, TrialBanner } from '@/screens/shared';

import { describeRefusal } from './problemText';

const INTRODUCTION = {
  message:
    'Export your bookings as a CSV file and choose it here. You’ll see what changes before anything is saved, and importing again makes no duplicates.',
  title: 'Bring in your bookings',
};

export function StartStep({
  flow,
  refusal,
}: {
  flow: ImportFlow;
  refusal: FileRefusal | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { isPending, shareTemplate } = useShareTemplate();

  return (
    <StackScreen
      footer={
        <>
          <ErrorNotice error={flow.error} />
          <Button
            busy={flow.isBusy}
            disabled={isReadOnly}
            icon={FolderOpen}
            label={refusal ? 'Choose another file' : 'Choose a CSV file'}
            onPress={flow.chooseFile}
          />
        </>
      }
      title="Import bookings"
    >
      <TrialBanner />
      <EmptyState
        {...(refusal ? describeRefusal(refusal) : INTRODUCTION)}
        icon={FileSpreadsheet}
        tone={refusal ? 'negative' : 'accent'}
      />
      <ListCard>
        <ListRow
          icon={FileDown}
          onPress={isPending ? undefined : shareTemplate}
          subtitle="A CSV file to fill in"
          title="Share the template"
        />
        <ListRow
          icon={Plug}
          onPress={() => navigation.navigate('ImportSettings')}
          subtitle="Import without a file"
          title="Connect your software"
        />
      </ListCard>
    </StackScreen>
  );
}
