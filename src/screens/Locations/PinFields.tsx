import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing, useTheme } from '@/assets/theme';
import {
  AppText,
  Button,
  Column,
  IconButton,
  Row,
  Slider,
  StatusChip,
  TextField,
} from '@/components';
import { useCurrentPosition, useLocations } from '@/hooks/locations';
import { usePlatformServices, type Coordinates } from '@/platform';
import { formatNumber } from '@/utils';

import { formatCoordinates, parseCoordinates } from './coordinates';
import {
  getPin,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  type LocationValues,
} from './locationSchema';
import { PositionNotice } from './PositionNotice';

const MAP_HEIGHT = 220;
const RADIUS_STEP_M = 10;

interface Props {
  control: Control<LocationValues>;
  disabled: boolean;
}

/** The map, the other two ways to place its pin, and the radius. */
export function PinFields({ control, disabled }: Props): ReactElement {
  const { clipboard, PinMap } = usePlatformServices();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { field: coordinatesField } = useController({
    control,
    name: 'coordinates',
  });
  const { field: radiusField } = useController({ control, name: 'radiusM' });
  const fallbackCenter = useLocations()
    .data?.map((location) => getPin(location))
    .find(Boolean);
  const positionRead = useCurrentPosition();
  const pin = parseCoordinates(coordinatesField.value);
  const radiusText = `${formatNumber(radiusField.value)} m`;

  function placePin(coordinates: Coordinates): void {
    positionRead.reset();
    coordinatesField.onChange(formatCoordinates(coordinates));
  }

  function placePinAtPosition(): void {
    positionRead.mutate(undefined, {
      onSuccess: (result) =>
        result.ok &&
        coordinatesField.onChange(formatCoordinates(result.position)),
    });
  }

  async function pasteCoordinates(): Promise<void> {
    const text = await clipboard.readText();
    const coordinates = parseCoordinates(text);
    if (coordinates) {
      placePin(coordinates);
    } else if (text.trim() !== '') {
      coordinatesField.onChange(text.trim());
      coordinatesField.onBlur();
    }
  }

  return (
    <Column>
      <View style={styles.mapFrame}>
        <PinMap
          accessibilityLabel={pin ? 'Map with the pin' : 'Map without a pin'}
          color={colors.accent}
          colorScheme={scheme}
          fallbackCenter={fallbackCenter ?? undefined}
          onPinChange={disabled ? undefined : placePin}
          pin={pin}
          radiusM={radiusField.value}
          style={styles.map}
        />
        {!disabled && (
          <View style={styles.mapHint}>
            <StatusChip
              label={
                pin
                  ? 'Tap the map to move the pin'
                  : 'Tap the map to place the pin'
              }
              tone="muted"
            />
          </View>
        )}
      </View>
      {!disabled && (
        <Button
          busy={positionRead.isPending}
          icon={LocateFixed}
          label="Use my position"
          onPress={placePinAtPosition}
          size="compact"
          variant="secondary"
        />
      )}
      {positionRead.data && (
        <PositionNotice
          radiusM={radiusField.value}
          result={positionRead.data}
        />
      )}
      <Column gap="none">
        <Row justify="space-between">
          <AppText tone="muted" variant="captionStrong">
            Check-in radius
          </AppText>
          <AppText variant="figure">{radiusText}</AppText>
        </Row>
        <Slider
          disabled={disabled}
          label="Check-in radius"
          max={MAX_RADIUS_M}
          min={MIN_RADIUS_M}
          onChange={radiusField.onChange}
          step={RADIUS_STEP_M}
          value={radiusField.value}
          valueText={radiusText}
        />
      </Column>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        disabled={disabled}
        label="Coordinates"
        name="coordinates"
        placeholder="Paste from a map app"
        returnKeyType="done"
        trailing={
          !disabled && (
            <IconButton
              icon={ClipboardPaste}
              label="Paste"
              onPress={pasteCoordinates}
              tone="accent"
              variant="plain"
            />
          )
        }
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: MAP_HEIGHT },
  mapFrame: {
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  mapHint: {
    left: spacing.sm,
    pointerEvents: 'none',
    position: 'absolute',
    top: spacing.sm,
  },
}));
