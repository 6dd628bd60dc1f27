import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { IconButton } from '@/components';
import { useUnreadNotificationCount } from '@/hooks/notifications';

export function InboxButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      badgeCount={useUnreadNotificationCount()}
      icon={Bell}
      label="Notifications"
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
