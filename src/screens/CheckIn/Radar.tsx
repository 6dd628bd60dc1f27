import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import {
  applyOpacity,
  createThemedStyles,
  getTintColor,
  radius,
  spacing,
  useTheme,
} from '@/assets/theme';
import { AppText, Icon, type IconComponent } from '@/components';
import type { Reading } from '@/hooks/shifts';
import { formatDistance } from '@/utils';

const MAX_SIZE = 290;
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.34;
const PIN_SIZE = 44;
const FENCE_RADIUS = 58;
const HALO_RADIUS = 20;
const DOT_RADIUS = 7;
/** A position this many radii from the pin, or farther, is drawn at the edge. */
const EDGE_DISTANCE_IN_RADII = 4;
const PULSE_DURATION_MS = 1600;

interface Props {
  icon?: IconComponent;
  isSearching?: boolean;
  radiusM?: number;
  reading?: Reading;
}

/** The site, its geofence and the device, with north up. Decorative: the text below it has the facts. */
export function Radar({
  icon = MapPin,
  isSearching = false,
  radiusM,
  reading,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const size = Math.min(
    MAX_SIZE,
    useWindowDimensions().height * MAX_SHARE_OF_WINDOW_HEIGHT,
  );
  const center = size / 2;
  const ring = { cx: center, cy: center, fill: 'none' };

  return (
    <View aria-hidden style={[styles.frame, { height: size, width: size }]}>
      {isSearching && <Pulse />}
      <View style={styles.layer}>
        <Svg height={size} width={size}>
          <Circle {...ring} r={center - 1} stroke={colors.outline} />
          <Circle
            {...ring}
            r={(center + FENCE_RADIUS) / 2}
            stroke={colors.outline}
          />
          <Circle
            {...ring}
            fill={getTintColor(colors, 'accent')}
            r={FENCE_RADIUS}
            stroke={colors.accent}
            strokeWidth={2}
          />
          {reading && radiusM !== undefined && (
            <DeviceMarker center={center} radiusM={radiusM} reading={reading} />
          )}
        </Svg>
      </View>
      <View style={styles.pin}>
        <Icon icon={icon} size="large" tone="onAction" />
      </View>
      {radiusM !== undefined && (
        <AppText
          allowFontScaling={false}
          style={[
            styles.radiusLabel,
            { top: center + PIN_SIZE / 2 + spacing.sm },
          ]}
          tone="accent"
          variant="captionStrong"
        >
          {formatDistance(radiusM)}
        </AppText>
      )}
    </View>
  );
}

function DeviceMarker({
  center,
  radiusM,
  reading,
}: {
  center: number;
  radiusM: number;
  reading: Reading;
}): ReactElement {
  const { colors } = useTheme();
  const offset = scaleDistance(
    reading.distanceM / radiusM,
    center - HALO_RADIUS,
  );
  const x = center + offset * Math.sin(reading.bearing);
  const y = center - offset * Math.cos(reading.bearing);

  return (
    <>
      <Line
        stroke={colors.caution}
        strokeDasharray={[3, 6]}
        strokeLinecap="round"
        strokeWidth={2}
        x1={center}
        x2={x}
        y1={center}
        y2={y}
      />
      <Circle
        cx={x}
        cy={y}
        fill={applyOpacity(colors.caution, 0.18)}
        r={HALO_RADIUS}
      />
      <Circle
        cx={x}
        cy={y}
        fill={colors.caution}
        r={DOT_RADIUS}
        stroke={colors.canvas}
        strokeWidth={2}
      />
    </>
  );
}

/** Linear inside the geofence, and logarithmic from there to `maxOffset`. */
function scaleDistance(distanceInRadii: number, maxOffset: number): number {
  if (distanceInRadii <= 1) {
    return distanceInRadii * FENCE_RADIUS;
  }
  const share = Math.min(
    1,
    Math.log(distanceInRadii) / Math.log(EDGE_DISTANCE_IN_RADII),
  );
  return FENCE_RADIUS + share * (maxOffset - FENCE_RADIUS);
}

function Pulse(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: progress.get() }],
  }));

  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1),
    );
  }, [progress]);

  return <Animated.View style={[styles.layer, styles.pulse, pulseStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
  },
  layer: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
  pin: {
    alignItems: 'center',
    backgroundColor: colors.actionFill,
    borderRadius: radius.full,
    height: PIN_SIZE,
    justifyContent: 'center',
    width: PIN_SIZE,
  },
  pulse: {
    backgroundColor: applyOpacity(colors.accent, 0.4),
    borderRadius: radius.full,
  },
  radiusLabel: { position: 'absolute' },
}));
