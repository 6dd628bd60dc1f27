import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getTintColor,
  radius,
  spacing,
  useTheme,
  type StatusTone,
} from '@/assets/theme';

import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';

type Props = { icon?: IconComponent; label: string; tone: StatusTone };

export function StatusChip({ icon, label, tone }: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor =
    tone === 'muted' ? colors.surfaceRaised : getTintColor(colors, tone);

  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon icon={icon} size="small" tone={tone} />}
      <AppText maxFontSizeMultiplier={1.5} tone={tone} variant="captionStrong">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
