import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Button, Column, Row } from '@/components';
import { useMe, useSignOut } from '@/hooks/session';
import { formatIdentifier } from '@/utils';

/** The account actions of a user who has no organization, and so no Settings. */
export function AccountLinks(): null | ReactElement {
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { data: me } = useMe();

  if (me?.memberships.length !== 0) {
    return null;
  }

  return (
    <Column gap="none">
      <AppText align="center" tone="muted" variant="caption">
        {`Signed in as ${formatIdentifier(me.identifiers[0]?.identifier ?? '')}`}
      </AppText>
      <Row gap="xl" justify="center" wrap>
        <Button label="Sign out" onPress={signOut} variant="link" />
        <Button
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
          variant="link"
        />
      </Row>
    </Column>
  );
}
