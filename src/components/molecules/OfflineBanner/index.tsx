import CloudOff from 'lucide-react-native/icons/cloud-off';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/assets/theme';
import { AppText, Button, Icon, Row } from '@/components/atoms';
import { formatDate, formatTime, toIsoInstant } from '@/utils';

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
  const lastUpdated = formatUpdateTime(updatedAtMs);

  return (
    <Row gap="sm" role="status" style={styles.banner}>
      <Icon icon={CloudOff} tone="caution" />
      <View style={styles.text}>
        <AppText variant="captionStrong">
          {offline ? 'Offline' : 'Couldn’t refresh'}
        </AppText>
        <AppText
          tone="muted"
          variant="caption"
        >{`Last updated ${lastUpdated}`}</AppText>
      </View>
      {!offline && <Button label="Retry" onPress={onRetry} variant="link" />}
    </Row>
  );
}

/** `updatedAtMs` is by the phone's clock, and every displayed time is by the server's, which Luxon follows. */
function formatUpdateTime(updatedAtMs: number): string {
  const now = DateTime.now();
  const updatedAt = now.minus(Date.now() - updatedAtMs);
  const instant = toIsoInstant(updatedAt);
  return updatedAt.hasSame(now, 'day')
    ? formatTime(instant)
    : `${formatDate(instant, undefined, 'short')}, ${formatTime(instant)}`;
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
