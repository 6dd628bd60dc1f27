import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/assets/theme';
import { StatusChip, Touchable } from '@/components';
import { useMembership } from '@/hooks/session';

/** Opens the map for an owner. A lead, who cannot edit locations, sees only that the pin is missing. */
export function PlacePinAction({
  location,
}: {
  location: { id: string; name: string };
}): ReactElement {
  const navigation = useNavigation();

  return useMembership().role === 'owner' ? (
    <Touchable
      aria-label={`Place pin for ${location.name}`}
      onPress={() =>
        navigation.navigate('LocationForm', { locationId: location.id })
      }
      style={styles.target}
    >
      <StatusChip icon={MapPinOff} label="Place pin" tone="negative" />
    </Touchable>
  ) : (
    <StatusChip icon={MapPinOff} label="No pin" tone="negative" />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
