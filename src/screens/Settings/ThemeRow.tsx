import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';

import type { ThemePreference } from '@/assets/theme';
import { ListRow, OptionPicker, type Option } from '@/components';
import { useThemePreference } from '@/hooks/session';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { description: 'Follows your phone', label: 'Automatic', value: 'system' },
  { label: 'Light', value: 'light' },
  { label: 'Dark', value: 'dark' },
];

export function ThemeRow(): ReactElement {
  const [preference, setPreference] = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={SunMoon}
        onPress={() => setIsOpen(true)}
        subtitle={
          THEME_OPTIONS.find(({ value }) => value === preference)?.label
        }
        title="Theme"
      />
      <OptionPicker
        onClose={() => setIsOpen(false)}
        onSelect={setPreference}
        options={THEME_OPTIONS}
        title="Theme"
        value={preference}
        visible={isOpen}
      />
    </>
  );
}
