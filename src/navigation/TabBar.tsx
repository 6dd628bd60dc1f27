import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  fontFamily,
  spacing,
  useIsLargeText,
  useTheme,
} from '@/assets/theme';

import type { TabName } from './types';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Availability: CalendarCheck,
  Board: Radio,
  Bookings: Ticket,
  Home: House,
  Hours: Clock,
  More: Menu,
  Settings,
  Timesheets: ClipboardList,
};

const INDICATOR_DURATION_MS = 250;
/** Below this width, five labels fit only at the smaller size. */
const COMPACT_WIDTH = 360;

interface TabButtonProps {
  isSelected: boolean;
  name: TabName;
  onPress: () => void;
}

function TabButton({
  isSelected,
  name,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const isCrowded = useIsLargeText() || isCompact;
  const indicatorStyle = useAnimatedStyle(() => {
    const target = isSelected ? 1 : 0;
    const timing = { duration: INDICATOR_DURATION_MS };
    return {
      opacity: withTiming(target, timing),
      transform: [{ scaleX: withTiming(target, timing) }],
    };
  });
  const TabIcon = TAB_ICONS[name];
  const color = isSelected ? colors.accent : colors.foregroundMuted;

  return (
    <Pressable
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      // VoiceOver has no tab role, and announces a button in a tab bar as a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      style={({ pressed }) => [
        styles.tab,
        isCrowded && styles.fitted,
        pressed && styles.pressed,
      ]}
    >
      <Animated.View style={[styles.indicator, indicatorStyle]} />
      <TabIcon color={color} size={24} strokeWidth={1.8} />
      <Text
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={[styles.label, { color, fontSize: isCompact ? 10 : 11 }]}
      >
        {name}
      </Text>
    </Pressable>
  );
}

export function TabBar({
  insets,
  navigation,
  state,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          isSelected={index === state.index}
          key={route.key}
          name={route.name as TabName}
          onPress={() => {
            const event = navigation.emit({
              canPreventDefault: true,
              target: route.key,
              type: 'tabPress',
            });
            if (index !== state.index && !event.defaultPrevented) {
              // Without params, so that a filter or dates that a link set do not outlast the visit.
              navigation.navigate(route.name);
            }
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.canvas,
    borderTopColor: colors.outline,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
  },
  // A longer label takes a larger share of the bar.
  fitted: { flexBasis: 'auto' },
  indicator: {
    backgroundColor: colors.accent,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    height: 3,
    marginBottom: spacing.xs,
    width: 44,
  },
  label: { fontFamily: fontFamily.medium, lineHeight: 16 },
  pressed: { opacity: 0.6 },
  tab: {
    alignItems: 'center',
    flexBasis: 0,
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    minHeight: 54,
  },
}));
