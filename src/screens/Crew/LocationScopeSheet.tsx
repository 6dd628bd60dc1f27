import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  CheckboxRow,
  EmptyState,
  ListSkeleton,
  QueryPlaceholder,
  SwitchRow,
  useListRowStyles,
} from '@/components';
import { useLocations } from '@/hooks/locations';

interface Props {
  onChange: (locationIds: null | string[]) => void;
  onClose: () => void;
  /** Null is all locations, including new ones. */
  value: null | string[];
}

export function LocationScopeSheet({
  onChange,
  onClose,
  value,
}: Props): ReactElement {
  const query = useLocations();
  const rowStyles = useListRowStyles();

  function toggleLocation(id: string): void {
    const selectedIds =
      value ?? query.data?.map((location) => location.id) ?? [];
    onChange(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  return (
    <BottomSheet
      footer={<Button label="Done" onPress={onClose} />}
      layout="list"
      onClose={onClose}
      title="Locations they lead"
      visible
    >
      <SwitchRow
        onChange={(isAll) => onChange(isAll ? null : [])}
        subtitle="Including ones you add later"
        title="All locations"
        value={value === null}
      />
      {query.data ? (
        <FlashList
          data={query.data}
          extraData={value}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={
            <EmptyState
              icon={MapPin}
              message="Keep all locations for now. You can narrow it once you’ve added some."
              title="No locations yet"
            />
          }
          renderItem={({ item }) => (
            <View style={[rowStyles.row, rowStyles.divided]}>
              <CheckboxRow
                checked={value?.includes(item.id) ?? true}
                onPress={() => toggleLocation(item.id)}
                subtitle={item.address}
                title={item.name}
              />
            </View>
          )}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<ListSkeleton leading="none" />}
        />
      )}
    </BottomSheet>
  );
}
