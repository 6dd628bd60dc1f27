import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  radius,
  spacing,
  type Spacing,
} from '@/assets/theme';

import { Touchable } from '../Touchable';

type Props = {
  accessibilityLabel?: string;
  children: ReactNode;
  gap?: Spacing;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  accessibilityLabel,
  children,
  gap = 'md',
  onPress,
  style,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: spacing[gap] }, style];

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={cardStyle}
      testID={testID}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
    padding: spacing.lg,
  },
}));
