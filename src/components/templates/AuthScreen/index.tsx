import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText, Column, FadeIn, Logo } from '@/components/atoms';

import { ScreenFrame } from '../ScreenFrame';

type Props = { children: ReactNode; subtitle?: string; title?: string };

/** The logo above centered content, for the screens before a user has an organization. */
export function AuthScreen({
  children,
  subtitle = 'Your crew, on site and on time.',
  title = 'Crewpin',
}: Props): ReactElement {
  return (
    <ScreenFrame>
      <FadeIn style={styles.content}>
        <Column align="center" gap="sm" style={styles.brand}>
          <Logo />
          <AppText
            align="center"
            role="heading"
            style={styles.title}
            variant="title"
          >
            {title}
          </AppText>
          <AppText align="center" tone="muted">
            {subtitle}
          </AppText>
        </Column>
        {children}
      </FadeIn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: spacing.xl },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    paddingBottom: 3 * spacing.xl,
    paddingTop: spacing.xl,
  },
  title: { fontSize: 30, lineHeight: 36, marginTop: spacing.xs },
});
