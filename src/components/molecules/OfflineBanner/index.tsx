import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { createThemedStyles, radius, sizes, spacing } from '@/assets/theme';
import { AppText, Button, Icon, Row } from '@/components/atoms';
import { formatDateTime } from '@/utils';

type Props = {
  /** False when the phone is online and the refresh failed. */
  offline: boolean;
  onRetry: () => unknown;
  updatedAtMs: number;
};

export function OfflineBanner({
  offline,
  onRetry,
  updatedAtMs,
}: Props): ReactElement {
  const styles = useStyles();
  const updatedAt = formatDateTime(new Date(updatedAtMs).toISOString());

  return (
    <Row gap="sm" role="status" style={styles.banner}>
      <Icon icon={CloudOff} tone="caution" />
      <AppText fill style={styles.text} variant="caption">
        {`${offline ? 'Offline' : 'Couldn’t refresh'} · Last updated ${updatedAt.replace(/^(?:Today|Yesterday)/, (day) => day.toLowerCase())}`}
      </AppText>
      {!offline && <Button label="Retry" onPress={onRetry} variant="link" />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  text: { paddingVertical: spacing.sm },
}));
