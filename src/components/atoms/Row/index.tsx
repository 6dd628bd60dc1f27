import type { ReactElement } from 'react';
import {
  View,
  type FlexAlignType,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { spacing, type Spacing } from '@/assets/theme';

type Props = ViewProps & {
  align?: FlexAlignType;
  fill?: boolean;
  gap?: Spacing;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
};

export function Row({
  align = 'center',
  fill = false,
  gap = 'md',
  justify,
  style,
  wrap = false,
  ...viewProps
}: Props): ReactElement {
  const layout: ViewStyle = {
    alignItems: align,
    flex: fill ? 1 : undefined,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    justifyContent: justify,
  };

  return <View style={[layout, style]} {...viewProps} />;
}
