import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/assets/theme';
import { Avatar, Icon } from '@/components';

interface Props {
  confirmed: boolean;
  name: string;
}

/** An avatar with a badge that shows whether the member confirmed their shift. */
export function ConfirmationAvatar({ confirmed, name }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Avatar name={name} />
      <View style={styles.badge}>
        <Icon
          icon={confirmed ? Check : Clock}
          size="small"
          tone={confirmed ? 'positive' : 'muted'}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    backgroundColor: colors.surface,
    borderRadius: radius.full,
    bottom: -spacing.xs,
    padding: 2,
    position: 'absolute',
    right: -spacing.xs,
  },
}));
