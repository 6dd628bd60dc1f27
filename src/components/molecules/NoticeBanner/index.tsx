import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, radius, spacing, useTheme } from '@/assets/theme';
import {
  AppText,
  Button,
  Column,
  Icon,
  Row,
  type IconComponent,
} from '@/components/atoms';

export const NOTICE_APPEARANCES = {
  caution: { icon: TriangleAlert, tone: 'caution' },
  info: { icon: Info, tone: 'accent' },
  negative: { icon: CircleAlert, tone: 'negative' },
  positive: { icon: CircleCheck, tone: 'positive' },
} as const;

export type NoticeTone = keyof typeof NOTICE_APPEARANCES;

type Props = {
  action?: { busy?: boolean; label: string; onPress: () => unknown };
  icon?: IconComponent;
  message: string;
  title?: string;
  tone?: NoticeTone;
};

export function NoticeBanner({
  action,
  icon,
  message,
  title,
  tone = 'info',
}: Props): ReactElement {
  const { colors } = useTheme();
  const appearance = NOTICE_APPEARANCES[tone];

  return (
    <Row
      align="flex-start"
      gap="sm"
      role={tone === 'negative' ? 'alert' : 'status'}
      style={[
        styles.banner,
        {
          backgroundColor: colors.surface,
          borderColor: applyOpacity(colors[appearance.tone], 0.5),
        },
      ]}
    >
      <Icon icon={icon ?? appearance.icon} tone={appearance.tone} />
      <Column fill gap="none">
        {title ? (
          <AppText tone={appearance.tone} variant="bodyStrong">
            {title}
          </AppText>
        ) : null}
        <AppText>{message}</AppText>
        {action && (
          <Row style={styles.action}>
            <Button {...action} variant="link" />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { marginBottom: -spacing.md, marginTop: -spacing.xs },
  banner: { borderRadius: radius.control, borderWidth: 1, padding: spacing.md },
});
