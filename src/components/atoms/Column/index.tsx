import type { ReactElement } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/assets/theme';

type Props = ViewProps & {
  align?: FlexAlignType;
  fill?: boolean;
  gap?: Spacing;
};

export function Column({
  align,
  fill = false,
  gap = 'md',
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      style={[
        { alignItems: align, flex: fill ? 1 : undefined, gap: spacing[gap] },
        style,
      ]}
      {...viewProps}
    />
  );
}
