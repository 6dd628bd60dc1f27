import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radius } from '@/assets/theme';
import { getInitials } from '@/utils';

import { AppText } from '../AppText';

export const AVATAR_SIZES = { large: 64, medium: 36 } as const;

type Props = { name: string; size?: keyof typeof AVATAR_SIZES };

/** Initials on a color derived from `name`. Decorative: the name appears beside it. */
export function Avatar({ name, size = 'medium' }: Props): ReactElement {
  const diameter = AVATAR_SIZES[size];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          backgroundColor: getAvatarColor(name),
          height: diameter,
          width: diameter,
        },
      ]}
    >
      <AppText
        allowFontScaling={false}
        tone="onAction"
        variant={size === 'large' ? 'title' : 'captionStrong'}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

function getAvatarColor(name: string): string {
  let hash = 0;
  for (const character of name) {
    hash = (hash * 31 + (character.codePointAt(0) ?? 0)) % 65_521;
  }
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radius.full,
    justifyContent: 'center',
  },
});
