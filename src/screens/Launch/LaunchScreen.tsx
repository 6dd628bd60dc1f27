import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/assets/theme';
import { Logo } from '@/components';

/** Continues the native launch screen while the session and the user's memberships load. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label="Loading Crewpin"
      role="progressbar"
      style={styles.screen}
    >
      <Logo />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    alignItems: 'center',
    backgroundColor: colors.canvas,
    flex: 1,
    justifyContent: 'center',
  },
}));
