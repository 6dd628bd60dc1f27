import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '@/assets/theme';
import { AppText, Avatar, AVATAR_SIZES } from '@/components/atoms';

const RING_WIDTH = 2;

type Props = { maxCount?: number; names: readonly string[] };

export function AvatarStack({ maxCount = 4, names }: Props): ReactElement {
  const styles = useStyles();
  const visibleNames =
    names.length > maxCount ? names.slice(0, maxCount - 1) : names;
  const hiddenCount = names.length - visibleNames.length;

  return (
    <View
      accessible
      aria-label={names.join(', ')}
      role="img"
      style={styles.stack}
    >
      {visibleNames.map((name, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlap]}>
          <Avatar name={name} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.ring, styles.overlap, styles.overflow]}>
          <AppText
            allowFontScaling={false}
            variant="captionStrong"
          >{`+${hiddenCount}`}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overflow: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    justifyContent: 'center',
    width: AVATAR_SIZES.medium + 2 * RING_WIDTH,
  },
  overlap: { marginLeft: -7 },
  ring: {
    borderColor: colors.surface,
    borderRadius: radius.full,
    borderWidth: RING_WIDTH,
  },
  stack: { flexDirection: 'row', margin: -RING_WIDTH },
}));
