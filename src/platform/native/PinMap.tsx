import { useEffect, useRef, type ReactElement } from 'react';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';

import { applyOpacity } from '@/assets/theme';

import type { PinMapProps } from '../types';
import { getRegionAround, WORLD_REGION } from './mapRegion';

const CAMERA_DURATION_MS = 250;
const FALLBACK_RADIUS_M = 5000;

export function PinMap({
  accessibilityLabel,
  color,
  colorScheme,
  fallbackCenter,
  onPinChange,
  pin,
  radiusM,
  style,
}: PinMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const center = pin ?? fallbackCenter;
  const region = center
    ? getRegionAround(center, pin ? radiusM : FALLBACK_RADIUS_M)
    : WORLD_REGION;
  const { latitude, latitudeDelta, longitude, longitudeDelta } = region;

  useEffect(() => {
    mapRef.current?.animateToRegion(
      { latitude, latitudeDelta, longitude, longitudeDelta },
      CAMERA_DURATION_MS,
    );
  }, [latitude, latitudeDelta, longitude, longitudeDelta]);

  function movePin(event: { nativeEvent: { coordinate: LatLng } }): void {
    const { coordinate } = event.nativeEvent;
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  const isEditable = onPinChange !== undefined;
  return (
    <MapView
      accessibilityLabel={accessibilityLabel}
      initialRegion={region}
      // Android reads userInterfaceStyle only when it creates the map.
      key={colorScheme}
      moveOnMarkerPress={false}
      onPoiClick={movePin}
      onPress={movePin}
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      ref={mapRef}
      rotateEnabled={false}
      scrollEnabled={isEditable}
      style={style}
      toolbarEnabled={false}
      userInterfaceStyle={colorScheme}
      zoomEnabled={isEditable}
    >
      {pin && (
        <>
          <Circle
            center={{ latitude, longitude }}
            fillColor={applyOpacity(color, 0.2)}
            radius={radiusM}
            strokeColor={color}
            strokeWidth={2}
          />
          <Marker
            coordinate={{ latitude, longitude }}
            draggable={isEditable}
            onDragEnd={movePin}
            pinColor={color}
          />
        </>
      )}
    </MapView>
  );
}
