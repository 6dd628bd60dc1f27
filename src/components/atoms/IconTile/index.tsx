import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getTintColor,
  radius,
  useTheme,
  type StatusTone,
} from '@/assets/theme';

import { Icon, type IconComponent } from '../Icon';

type Props = {
  icon: IconComponent;
  size?: 'large' | 'medium';
  tone?: StatusTone;
};

export function IconTile({
  icon,
  size = 'medium',
  tone = 'accent',
}: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: getTintColor(colors, tone) },
      ]}
    >
      <Icon
        icon={icon}
        size={size === 'large' ? 'xlarge' : 'medium'}
        tone={tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  large: { borderRadius: radius.full, height: 72, width: 72 },
  medium: { borderRadius: radius.control, height: 36, width: 36 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
