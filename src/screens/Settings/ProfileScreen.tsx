import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Avatar,
  Card,
  Column,
  ListCard,
  ListRow,
  NameHeading,
  SectionHeader,
  StackScreen,
  StaleDataBanner,
} from '@/components';
import { useMe, useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { ROLE_LABELS } from '@/screens/shared';
import { getIdentifierKind, joinDetails } from '@/utils';

import { AddIdentifierSheet } from './AddIdentifierSheet';
import { IdentifierRow } from './IdentifierRow';
import { OwnNameSheet } from './OwnNameSheet';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const meQuery = useMe();
  const { displayName, organizationName, role } = useMembership();
  const [openSheet, setOpenSheet] = useState<'identifier' | 'name' | null>(
    null,
  );
  const identifiers = meQuery.data?.identifiers ?? [];
  const hasEmail = identifiers.some(
    ({ identifier }) => getIdentifierKind(identifier) === 'email',
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <StackScreen onRefresh={meQuery.refetch} title="Profile">
      <StaleDataBanner query={meQuery} />
      <Card>
        <Column align="center" gap="sm">
          <Avatar name={displayName} size="large" />
          <NameHeading align="center" name={displayName} />
          <AppText align="center" tone="muted">
            {joinDetails(ROLE_LABELS[role], organizationName)}
          </AppText>
        </Column>
      </Card>

      <SectionHeader title="Ways to sign in" variant="overline" />
      <ListCard>
        {identifiers.map(({ id, identifier }) => (
          <IdentifierRow
            id={id}
            identifier={identifier}
            isRemovable={identifiers.length > 1}
            key={id}
          />
        ))}
        <ListRow
          icon={Plus}
          onPress={() => setOpenSheet('identifier')}
          title="Add e-mail or phone"
          tone="accent"
        />
      </ListCard>

      <SectionHeader title="Account" variant="overline" />
      <ListCard>
        <ListRow
          icon={UserPen}
          onPress={() => setOpenSheet('name')}
          title="Change name"
        />
        <ListRow
          icon={Trash}
          onPress={() => navigation.navigate('DeleteAccount')}
          title="Delete account"
          tone="negative"
        />
      </ListCard>

      {openSheet === 'name' && <OwnNameSheet onClose={closeSheet} />}
      {openSheet === 'identifier' && (
        <AddIdentifierSheet
          initialKind={hasEmail ? 'phone' : 'email'}
          onClose={closeSheet}
        />
      )}
    </StackScreen>
  );
}
