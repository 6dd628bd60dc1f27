import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components';
import { useSetNotificationsEnabled } from '@/hooks/account';
import { useMe } from '@/hooks/session';
import { showErrorToast } from '@/hooks/showErrorToast';

export function NotificationsRow(): ReactElement {
  const { data: me } = useMe();
  const { isPending, mutate, variables } = useSetNotificationsEnabled();

  function setEnabled(isEnabled: boolean): void {
    if (!isPending) {
      mutate(isEnabled, {
        onError: showErrorToast,
      });
    }
  }

  return (
    <SwitchRow
      icon={Bell}
      onChange={setEnabled}
      subtitle="Shift changes and reminders"
      title="Notifications"
      value={isPending ? variables : Boolean(me?.notificationsEnabled)}
    />
  );
}
