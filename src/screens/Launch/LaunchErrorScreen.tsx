import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/assets/theme';
import { Button, ErrorState } from '@/components';
import { getErrorMessage, isApiError } from '@/data';
import { useSignOut } from '@/hooks/session';

interface Props {
  error: Error;
  onRetry: () => void;
}

/** Shown when the user's memberships fail to load and none are cached. */
export function LaunchErrorScreen({ error, onRetry }: Props): ReactElement {
  const styles = useStyles();
  const signOut = useSignOut();
  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState
        message={getErrorMessage(error)}
        offline={isApiError(error, 'offline')}
        onRetry={onRetry}
      />
      <Button label="Sign out" onPress={signOut} variant="secondary" />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.canvas, flex: 1, padding: spacing.lg },
}));
