import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../EmptyState';

type Props = {
  busy?: boolean;
  message?: string;
  offline?: boolean;
  onRetry: () => unknown;
};

export function ErrorState({
  busy,
  message = 'Something went wrong. Try again in a moment.',
  offline = false,
  onRetry,
}: Props): ReactElement {
  const action = {
    busy,
    icon: RefreshCw,
    label: 'Retry',
    onPress: onRetry,
    variant: 'secondary',
  } as const;

  return offline ? (
    <EmptyState
      action={action}
      icon={WifiOff}
      message="This hasn’t been saved on your phone yet. Connect to load it."
      title="You’re offline"
      tone="caution"
    />
  ) : (
    <EmptyState
      action={action}
      icon={TriangleAlert}
      message={message}
      title="Couldn’t load this"
      tone="negative"
    />
  );
}
