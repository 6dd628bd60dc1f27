import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useIsLargeText } from '@/assets/theme';
import { AppText, Button, Row } from '@/components/atoms';

type Props = {
  action?: { disabled?: boolean; label: string; onPress: () => void };
  /** Muted text on the right, such as "3 shifts · 14 h". */
  detail?: string;
  title: string;
  variant?: 'heading' | 'overline';
};

export function SectionHeader({
  action,
  detail,
  title,
  variant = 'heading',
}: Props): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row
      gap="none"
      justify="space-between"
      style={[
        styles.row,
        action && !isLargeText ? styles.withAction : styles.header,
      ]}
      wrap={isLargeText}
    >
      <AppText
        role="heading"
        tone={variant === 'overline' ? 'muted' : 'default'}
        variant={variant}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText align="right" tone="muted" variant="caption">
          {detail}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="link" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  row: { columnGap: spacing.md },
  // The link's touch target is taller than the text, and overlaps the gaps around the header.
  withAction: { marginBottom: -11, marginTop: -7 },
});
