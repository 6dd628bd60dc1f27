import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '@/assets/theme';
import { Icon, Touchable } from '@/components/atoms';

import { ListRow, ROW_HIT_SLOP, type ListRowProps } from '../ListRow';

type Props = Pick<
  ListRowProps,
  'leading' | 'subtitle' | 'subtitleTone' | 'title' | 'trailing'
> & {
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function CheckboxRow(props: Props): ReactElement {
  return <ChoiceRow {...props} role="checkbox" />;
}

export function RadioRow(props: Props): ReactElement {
  return <ChoiceRow {...props} role="radio" />;
}

function ChoiceRow({
  checked,
  disabled = false,
  onPress,
  role,
  ...rowProps
}: Props & { role: 'checkbox' | 'radio' }): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-checked={checked}
      disabled={disabled}
      hitSlop={ROW_HIT_SLOP}
      onPress={onPress}
      role={role}
      style={disabled && styles.disabled}
    >
      <ListRow
        {...rowProps}
        control={
          <View
            style={[styles.indicator, styles[role], checked && styles.checked]}
          >
            {checked && <Icon icon={Check} size="small" tone="onAction" />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkbox: { borderRadius: 7 },
  checked: {
    backgroundColor: colors.actionFill,
    borderColor: colors.actionFill,
  },
  disabled: { opacity: 0.6 },
  indicator: {
    alignItems: 'center',
    borderColor: colors.foregroundMuted,
    borderWidth: 1.5,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  radio: { borderRadius: radius.full },
}));
