import { useState, type PointerEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Coordinates, PinMapProps } from '@/platform';

import { METERS_PER_DEGREE } from '../fakes/coordinates';
import { DEFAULT_COORDINATES } from '../fakes/FakeDevice';
import { MapStreets } from './MapStreets';

/** Meters east and south of the map's center. */
interface Offset {
  x: number;
  y: number;
}

const PIN_PATH = 'M0 0C-4-7-13-14-13-24a13 13 0 0 1 26 0C13-14 4-7 0 0Z';
const CENTER: Offset = { x: 0, y: 0 };
/** The street pattern repeats, so this keeps it within its drawn extent. */
const STREET_WRAP_M = 20_000;

function getMetersPerDegreeEast({ lat }: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

function getPointerOffset(event: PointerEvent<SVGSVGElement>): Offset {
  return new DOMPoint(event.clientX, event.clientY).matrixTransform(
    event.currentTarget.getScreenCTM()?.inverse(),
  );
}

/** Stands in for Google Maps: a tap or a drag moves the pin, and the map centers on it. */
export function PreviewMap({
  accessibilityLabel,
  color,
  colorScheme,
  fallbackCenter = DEFAULT_COORDINATES,
  onPinChange,
  pin,
  radiusM,
  style,
}: PinMapProps): ReactElement {
  const [dragOffset, setDragOffset] = useState<null | Offset>(null);
  const center = pin ?? fallbackCenter;
  const spanM = 120 + radiusM * 2.4;
  const pinScale = spanM / 220;
  const { x, y } = dragOffset ?? CENTER;
  const streetX =
    -(center.lng * getMetersPerDegreeEast(DEFAULT_COORDINATES)) % STREET_WRAP_M;
  const streetY = (center.lat * METERS_PER_DEGREE) % STREET_WRAP_M;

  function dropPin(event: PointerEvent<SVGSVGElement>): void {
    const offset = getPointerOffset(event);
    setDragOffset(null);
    onPinChange?.({
      lat: center.lat - offset.y / METERS_PER_DEGREE,
      lng: center.lng + offset.x / getMetersPerDegreeEast(center),
    });
  }

  function startDrag(event: PointerEvent<SVGSVGElement>): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDragOffset(getPointerOffset(event));
  }

  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <svg
        aria-label={accessibilityLabel}
        height="100%"
        onPointerDown={onPinChange && startDrag}
        onPointerMove={
          dragOffset
            ? (event) => setDragOffset(getPointerOffset(event))
            : undefined
        }
        onPointerUp={dragOffset ? dropPin : undefined}
        role="img"
        style={{ position: 'absolute', touchAction: 'none' }}
        viewBox={`${-spanM / 2} ${-spanM / 2} ${spanM} ${spanM}`}
        width="100%"
      >
        <g transform={`translate(${streetX} ${streetY})`}>
          <MapStreets colorScheme={colorScheme} />
        </g>
        {(pin ?? dragOffset) && (
          <g transform={`translate(${x} ${y})`}>
            <circle
              fill={color}
              fillOpacity={0.2}
              r={radiusM}
              stroke={color}
              strokeWidth={2}
              vectorEffect="non-scaling-stroke"
            />
            <g transform={`scale(${pinScale})`}>
              <ellipse fillOpacity={0.25} rx={7} ry={2.5} />
              <path
                d={PIN_PATH}
                fill={color}
                stroke="white"
                strokeWidth={1.5}
              />
              <circle cy={-24} fill="white" r={4.5} />
            </g>
          </g>
        )}
      </svg>
    </View>
  );
}
