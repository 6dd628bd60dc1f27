import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText, Column } from '@/components';

export function Headline({
  message,
  title,
}: {
  message: string;
  title: string;
}): ReactElement {
  return (
    <Column aria-live="polite" gap="sm" style={styles.headline}>
      <AppText align="center" role="heading" variant="title">
        {title}
      </AppText>
      <AppText align="center" style={styles.message} tone="muted">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { marginVertical: spacing.xs },
  message: { alignSelf: 'center', maxWidth: 260 },
});
