import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/assets/theme';
import type { IconComponent } from '@/components/atoms';

import { ListRow } from '../ListRow';

type Props = {
  disabled?: boolean;
  icon?: IconComponent;
  onChange: (value: boolean) => void;
  subtitle?: string;
  title: string;
  value: boolean;
};

export function SwitchRow({
  disabled = false,
  onChange,
  value,
  ...rowProps
}: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          disabled={disabled}
          ios_backgroundColor={colors.outline}
          onValueChange={onChange}
          thumbColor={colors.onAction}
          trackColor={{ false: colors.outline, true: colors.actionFill }}
          value={value}
        />
      }
    />
  );
}
