import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/assets/theme';
import { AppText, Card } from '@/components/atoms';

type Props = { label: string; tone?: Tone; value: number | string };

/** A large figure above its label. Tiles in a `Row` share its width. */
export function StatTile({ label, tone, value }: Props): ReactElement {
  return (
    <Card style={styles.tile}>
      <View accessible>
        <AppText
          adjustsFontSizeToFit
          align="center"
          numberOfLines={1}
          tabular
          tone={tone}
          variant="title"
        >
          {value}
        </AppText>
        <AppText
          align="center"
          maxFontSizeMultiplier={1.3}
          tone="muted"
          variant="caption"
        >
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
