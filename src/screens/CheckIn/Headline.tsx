import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText, Column } from '@/components';

/** Below this window width, a smaller title keeps to one line. */
const MIN_WIDTH_FOR_TITLE = 375;

export function Headline({
  message,
  title,
}: {
  message: string;
  title: string;
}): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_TITLE;

  return (
    <Column aria-live="polite" gap="sm" style={styles.headline}>
      <AppText
        align="center"
        role="heading"
        variant={isNarrow ? 'section' : 'title'}
      >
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
