import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColor, radius, useTheme } from '@/assets/theme';

import { AVATAR_SIZES } from '../Avatar';
import { Icon } from '../Icon';

type Props = { tone?: 'caution' | 'muted' };

export function EmptySeat({ tone = 'muted' }: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.seat, { borderColor: getToneColor(colors, tone) }]}>
      <Icon icon={UserPlus} size="small" tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  seat: {
    alignItems: 'center',
    borderRadius: radius.full,
    borderStyle: 'dashed',
    borderWidth: 1,
    height: AVATAR_SIZES.medium,
    justifyContent: 'center',
    width: AVATAR_SIZES.medium,
  },
});
