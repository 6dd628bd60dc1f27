import FileUp from 'lucide-react-native/icons/file-up';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';

import {
  CardSkeleton,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  PagedList,
  SectionHeader,
  StackScreen,
} from '@/components';
import type { Schema } from '@/data';
import { useImportKeyStatus, useImportRuns } from '@/hooks/imports';
import type { ScreenProps } from '@/navigation/types';

import { ImportKeyCard } from './ImportKeyCard';
import { ImportRunRow } from './ImportRunRow';
import { RunErrorsSheet } from './RunErrorsSheet';

export function ImportSettingsScreen({
  navigation,
}: ScreenProps<'ImportSettings'>): ReactElement {
  const keyStatus = useImportKeyStatus();
  const runs = useImportRuns();
  const [selectedRun, setSelectedRun] = useState<null | Schema<'ImportRun'>>(
    null,
  );

  function refetchAll(): Promise<unknown> {
    return Promise.all([keyStatus.refetch(), runs.refetch()]);
  }

  return (
    <StackScreen
      actions={
        <IconButton
          icon={FileUp}
          label="Import a CSV file"
          onPress={() =>
            navigation.navigate('BookingImport', undefined, { pop: true })
          }
        />
      }
      scroll={false}
      title="Booking import"
    >
      <PagedList
        empty={
          <ListCard>
            <ListRow
              icon={Inbox}
              subtitle="Connect your software, or import a CSV file."
              title="No imports yet"
            />
          </ListCard>
        }
        header={
          keyStatus.data && (
            <>
              <ImportKeyCard hasKey={keyStatus.data.hasKey} />
              <SectionHeader title="Latest imports" />
            </>
          )
        }
        items={keyStatus.data && runs.items}
        keyExtractor={({ id }) => id}
        query={{ ...(keyStatus.data ? runs : keyStatus), refetch: refetchAll }}
        renderItem={(run) => (
          <ImportRunRow onShowErrors={() => setSelectedRun(run)} run={run} />
        )}
        skeleton={
          keyStatus.data ? <ListSkeleton /> : <CardSkeleton count={2} />
        }
      />
      {selectedRun && (
        <RunErrorsSheet
          onClose={() => setSelectedRun(null)}
          run={selectedRun}
        />
      )}
    </StackScreen>
  );
}
