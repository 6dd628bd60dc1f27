import type { ReactElement } from 'react';

import { AppText, AuthScreen, Card, Column } from '@/components';
import type { ScreenProps } from '@/navigation/types';

import { IdentifierForm } from './IdentifierForm';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  return (
    <AuthScreen>
      <Card gap="lg">
        <Column gap="xs">
          <AppText role="heading" variant="section">
            Sign in
          </AppText>
          <AppText tone="muted">No password. We’ll send you a code.</AppText>
        </Column>
        <IdentifierForm
          onCodeSent={(identifier) =>
            navigation.navigate('CodeEntry', { identifier })
          }
        />
      </Card>
      <AppText align="center" tone="muted" variant="caption">
        New here? The same code creates your account.
      </AppText>
    </AuthScreen>
  );
}
