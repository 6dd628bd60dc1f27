import type { ReactElement } from 'react';

import { AppText, AuthScreen, Card, Column } from '@/components';
import { useSignInWithCode } from '@/hooks/auth';
import type { ScreenProps } from '@/navigation/types';
import { formatIdentifier } from '@/utils';

import { CodeForm } from './CodeForm';

export function CodeEntryScreen({
  navigation,
  route,
}: ScreenProps<'CodeEntry'>): ReactElement {
  const { identifier } = route.params;
  const signIn = useSignInWithCode();

  return (
    <AuthScreen>
      <Card gap="lg">
        <Column gap="xs">
          <AppText role="heading" variant="section">
            Enter your code
          </AppText>
          <AppText tone="muted">{`We sent 6 digits to ${formatIdentifier(identifier)}`}</AppText>
        </Column>
        <CodeForm
          identifier={identifier}
          onChangeIdentifier={() => navigation.goBack()}
          verification={signIn}
        />
      </Card>
    </AuthScreen>
  );
}
