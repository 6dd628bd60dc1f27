import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type StatusTone } from '@/assets/theme';
import {
  AppText,
  Button,
  Column,
  IconTile,
  type IconComponent,
} from '@/components/atoms';

type Props = {
  action?: {
    busy?: boolean;
    disabled?: boolean;
    icon?: IconComponent;
    label: string;
    onPress: () => unknown;
    variant?: 'primary' | 'secondary';
  };
  icon: IconComponent;
  message?: string;
  title: string;
  tone?: StatusTone;
};

export function EmptyState({
  action,
  icon,
  message,
  title,
  tone,
}: Props): ReactElement {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} size="large" tone={tone} />
      <Column gap="sm" style={styles.text}>
        <AppText align="center" role="heading" variant="section">
          {title}
        </AppText>
        {message ? (
          <AppText align="center" tone="muted">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button size="compact" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 300 },
});
