import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '@/assets/theme';
import { Card } from '@/components/atoms';

type Props = { children: ReactNode; testID?: string };

/** A card that pads each direct child as a row, with dividers between. For a list that can grow, use `PagedList`. */
export function ListCard({ children, testID }: Props): ReactElement {
  const styles = useListRowStyles();

  return (
    <Card gap="none" style={styles.card} testID={testID}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.row, index > 0 && styles.divided]}
        >
          {child}
        </View>
      ))}
    </Card>
  );
}

export const useListRowStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xs },
  divided: { borderTopColor: colors.outline, borderTopWidth: 1 },
  row: { paddingVertical: 10 },
}));
