import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/assets/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { backgroundColor: colors.outline, height: 1 },
}));
