import { useNavigation } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  BottomSheet,
  Button,
  Column,
  DateTile,
  IconTile,
  ListRow,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import {
  formatDateTime,
  formatNumber,
  formatTime,
  joinDetails,
  splitInstant,
} from '@/utils';

import type { AttentionItem, GroupDefinition } from './attentionGroups';

interface Props {
  definition: GroupDefinition;
  firstItem: AttentionItem;
  group: Schema<'AttentionGroup'>;
}

/** Opens the fix for a single item, and a sheet to choose among several. */
export function AttentionGroupRow({
  definition,
  firstItem,
  group,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { role, timezone } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = definition.formatTitle(group.count);
  const unlistedCount = group.items.reduce(
    (remaining, item) => remaining - item.count,
    group.count,
  );

  const offersAutoStaff =
    definition.key === 'unfilledSeats' && role === 'owner';

  function openAutoStaff(): void {
    setIsSheetOpen(false);
    navigation.navigate('AutoStaff', {
      date: splitInstant(firstItem.startsAt, timezone).date,
    });
  }

  function openFix({ bookingId, locationId, shiftId }: AttentionItem): void {
    setIsSheetOpen(false);
    if (shiftId) {
      navigation.navigate(
        definition.key === 'missingCheckouts' ? 'TimeEntryForm' : 'ShiftDetail',
        { shiftId },
      );
    } else if (definition.key === 'unpinnedLocations' && role === 'owner') {
      navigation.navigate('LocationForm', { locationId });
    } else if (bookingId) {
      navigation.navigate(
        definition.key === 'unfilledSeats' ? 'FindCover' : 'BookingDetail',
        { bookingId },
      );
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={definition.icon} tone={definition.tone} />}
        onPress={() =>
          group.items.length === 1 ? openFix(firstItem) : setIsSheetOpen(true)
        }
        subtitle={joinDetails(
          definition.formatItemTitle(firstItem),
          formatDateTime(firstItem.startsAt, firstItem.timezone),
        )}
        title={title}
      />
      <BottomSheet
        footer={
          offersAutoStaff && (
            <Button
              icon={WandSparkles}
              label="Fill them with Auto-staff"
              onPress={openAutoStaff}
              variant="secondary"
            />
          )
        }
        onClose={() => setIsSheetOpen(false)}
        subtitle={definition.hint}
        title={title}
        visible={isSheetOpen}
      >
        <Column gap="lg">
          {group.items.map((item) => (
            <ListRow
              key={item.shiftId ?? item.bookingId}
              leading={
                <DateTile date={item.startsAt} timeZone={item.timezone} />
              }
              onPress={() => openFix(item)}
              subtitle={joinDetails(
                formatTime(item.startsAt, item.timezone),
                item.locationName,
              )}
              title={definition.formatItemTitle(item)}
            />
          ))}
          {unlistedCount > 0 && (
            <AppText
              align="center"
              tone="muted"
              variant="caption"
            >{`And ${formatNumber(unlistedCount)} more after these`}</AppText>
          )}
        </Column>
      </BottomSheet>
    </>
  );
}
