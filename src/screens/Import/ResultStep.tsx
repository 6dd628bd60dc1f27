import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import {
  Button,
  ListRow,
  NoticeBanner,
  StackScreen,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import type { ImportDraft, ImportReport } from '@/hooks/imports';
import { useLocations } from '@/hooks/locations';
import { useOpenTab } from '@/navigation/useOpenTab';
import { formatCount } from '@/utils';

import { CountTiles, ReportList } from './ReportList';

export function ResultStep({
  draft,
  report,
}: {
  draft: ImportDraft;
  report: ImportReport;
}): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const locations = useLocations();
  const { createdCount, errors, newLocations, updatedCount } = report.result;
  const changeCount = createdCount + updatedCount;
  const pinnedIds = new Set(
    locations.data?.filter(({ lat }) => lat !== null).map(({ id }) => id),
  );
  const nextDraft = newLocations.find(({ id }) => !pinnedIds.has(id));

  function placePin(locationId: string): void {
    navigation.navigate('LocationForm', { locationId });
  }

  function renderLocation({
    id,
    name,
  }: Schema<'ImportedLocation'>): ReactElement {
    return pinnedIds.has(id) ? (
      <ListRow
        icon={MapPin}
        title={name}
        trailing={<StatusChip icon={Check} label="Pinned" tone="positive" />}
      />
    ) : (
      <ListRow
        icon={MapPinOff}
        onPress={() => placePin(id)}
        subtitle="Place a pin so crew can check in"
        subtitleTone="caution"
        title={name}
      />
    );
  }

  return (
    <StackScreen
      footer={
        <>
          {nextDraft && (
            <Button
              icon={MapPin}
              label="Place pin"
              onPress={() => placePin(nextDraft.id)}
            />
          )}
          <Button
            label="View bookings"
            onPress={() => openTab('Bookings', { filter: 'upcoming' })}
            variant={nextDraft ? 'secondary' : 'primary'}
          />
        </>
      }
      scroll={false}
      subtitle={draft.file.name}
      title="Import finished"
    >
      <ReportList
        header={
          <>
            <NoticeBanner
              message={
                errors.length > 0
                  ? 'Fix the skipped rows and import the file again. The rest won’t be duplicated.'
                  : 'Crewpin now matches your file.'
              }
              title={
                changeCount > 0
                  ? `${formatCount(changeCount, 'booking')} imported`
                  : 'Nothing changed'
              }
              tone="positive"
            />
            <CountTiles result={report.result} />
          </>
        }
        onRefresh={locations.refetch}
        renderLocation={renderLocation}
        report={report}
      />
    </StackScreen>
  );
}
