import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/assets/theme';
import { AppText, IconButton, Row } from '@/components/atoms';

import { ListRow } from '../ListRow';

type Props = {
  disabled?: boolean;
  formatValue?: (value: number) => string;
  hint?: string;
  label: string;
  max: number;
  min: number;
  onChange: (value: number) => void;
  step?: number;
  value: number;
};

export function Stepper({
  disabled = false,
  formatValue = String,
  hint,
  label,
  max,
  min,
  onChange,
  step = 1,
  value,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="sm" wrap>
      <View style={isLargeText ? styles.fullWidth : styles.label}>
        <ListRow subtitle={hint} title={label} />
      </View>
      <Row gap="xs">
        <IconButton
          disabled={disabled || value <= min}
          icon={Minus}
          label={`Decrease ${label}`}
          onPress={() => onChange(Math.max(min, value - step))}
          variant="raised"
        />
        <AppText
          align="center"
          aria-live="polite"
          style={styles.value}
          variant="figure"
        >
          {formatValue(value)}
        </AppText>
        <IconButton
          disabled={disabled || value >= max}
          icon={Plus}
          label={`Increase ${label}`}
          onPress={() => onChange(Math.min(max, value + step))}
          variant="raised"
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  label: { flexBasis: 80, flexGrow: 1 },
  value: { minWidth: 64, paddingHorizontal: spacing.xs },
});
