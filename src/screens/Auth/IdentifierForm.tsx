import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Column,
  EMPTY_IDENTIFIER,
  IdentifierField,
} from '@/components';
import { useRequestCode } from '@/hooks/auth';
import { usePlatformServices } from '@/platform';
import { ErrorNotice } from '@/screens/shared';
import { buildIdentifierSchema, type IdentifierInput } from '@/utils';

interface Props {
  initialValue?: IdentifierInput;
  onCodeSent: (identifier: string) => void;
}

export function IdentifierForm({
  initialValue = EMPTY_IDENTIFIER,
  onCodeSent,
}: Props): ReactElement {
  const { locale } = usePlatformServices();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { identifier: initialValue },
    resolver: zodResolver(
      z.object({ identifier: buildIdentifierSchema(locale.getRegion()) }),
    ),
  });

  const submitForm = handleSubmit(({ identifier }) => {
    if (!requestCode.isPending) {
      // The code screen avoids the keyboard only if the keyboard opens after that screen mounts.
      Keyboard.dismiss();
      requestCode.mutate(identifier, {
        onSuccess: () => onCodeSent(identifier),
      });
    }
  });

  return (
    <Column gap="lg">
      <IdentifierField
        control={control}
        label="Send the code by"
        name="identifier"
        onSubmitEditing={() => void submitForm()}
        returnKeyType="send"
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        busy={requestCode.isPending}
        label="Send code"
        onPress={submitForm}
      />
    </Column>
  );
}
