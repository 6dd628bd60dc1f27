import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Icon, IconButton, TextBox } from '@/components/atoms';

type Props = {
  autoFocus?: boolean;
  label: string;
  onChangeText: (text: string) => void;
  value: string;
};

export function SearchField({
  autoFocus,
  label,
  onChangeText,
  value,
}: Props): ReactElement {
  return (
    <TextBox
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      label={label}
      leading={<Icon icon={Search} />}
      maxLength={100}
      onChangeText={onChangeText}
      placeholder={label}
      returnKeyType="search"
      role="searchbox"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChangeText('')}
            tone="muted"
            variant="plain"
          />
        )
      }
      value={value}
    />
  );
}
