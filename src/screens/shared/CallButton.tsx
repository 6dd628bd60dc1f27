import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactElement } from 'react';

import { Button, showToast } from '@/components';
import { usePlatformServices } from '@/platform';
import { formatIdentifier } from '@/utils';

type Props = Pick<
  ComponentProps<typeof Button>,
  'accessibilityLabel' | 'fill' | 'label' | 'size'
> & {
  phone: string;
};

/** Opens the dialer. A device that cannot place calls shows the number. */
export function CallButton({ phone, ...buttonProps }: Props): ReactElement {
  const { links } = usePlatformServices();

  async function dialNumber(): Promise<void> {
    if (!(await links.dialNumber(phone))) {
      showToast(
        `This device can’t make calls. The number is ${formatIdentifier(phone)}.`,
        'info',
      );
    }
  }

  return (
    <Button
      {...buttonProps}
      icon={Phone}
      onPress={dialNumber}
      variant="secondary"
    />
  );
}
