import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/assets/theme';
import { parseDateTime } from '@/utils';

import { AppText } from '../AppText';

type Props = {
  caption?: 'month' | 'weekday';
  /** An instant or a `YYYY-MM-DD` date. */
  date: string;
  timeZone?: string;
};

export function DateTile({
  caption = 'weekday',
  date,
  timeZone,
}: Props): ReactElement {
  const styles = useStyles();
  const dateTime = parseDateTime(date, timeZone);

  return (
    <View style={styles.tile}>
      <AppText maxFontSizeMultiplier={1.3} tone="muted" variant="overline">
        {dateTime.toFormat(caption === 'weekday' ? 'ccc' : 'LLL')}
      </AppText>
      <AppText maxFontSizeMultiplier={1.3} tabular variant="section">
        {dateTime.day}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    justifyContent: 'center',
    minHeight: 52,
    minWidth: 48,
    padding: spacing.xs,
  },
}));
