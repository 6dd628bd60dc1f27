import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { AuthScreen, Button, StaleDataBanner } from '@/components';
import { useMe } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';

import { AccountLinks } from './AccountLinks';
import { PendingInvites } from './PendingInvites';

export function AcceptInviteScreen({
  navigation,
}: ScreenProps<'AcceptInvite'>): ReactElement {
  const meQuery = useMe();
  const hasInvite = Boolean(meQuery.data?.invites.length);

  return (
    <AuthScreen
      subtitle={
        hasInvite
          ? 'Accept to see your shifts and check in.'
          : 'Ask your manager to invite the address or number that you signed in with.'
      }
      title={hasInvite ? 'You’re invited' : 'No invite yet'}
    >
      <StaleDataBanner query={meQuery} />
      <PendingInvites emphasis="primary" />
      {!hasInvite && (
        <Button
          busy={meQuery.isFetching}
          icon={RefreshCw}
          label="Check again"
          onPress={meQuery.refetch}
        />
      )}
      <Button
        label="Set up my own business"
        onPress={() =>
          navigation.navigate('CreateOrganization', undefined, { pop: true })
        }
        variant="secondary"
      />
      <AccountLinks />
    </AuthScreen>
  );
}
