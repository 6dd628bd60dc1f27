import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  CODE_LENGTH,
  CodeInput,
  Column,
  NoticeBanner,
  Row,
} from '@/components';
import { isApiError } from '@/data';
import { useRequestCode, type CodeMutation } from '@/hooks/auth';
import { ErrorNotice } from '@/screens/shared';
import { formatCountdown, getIdentifierKind } from '@/utils';

import { useCountdown } from './useCountdown';

/** The server's minimum interval between two codes. */
const RESEND_DELAY_SECONDS = 30;

interface Props {
  identifier: string;
  onChangeIdentifier: () => void;
  onVerified?: () => void;
  verification: CodeMutation;
}

/** Submits by itself at the sixth digit. */
export function CodeForm({
  identifier,
  onChangeIdentifier,
  onVerified,
  verification,
}: Props): ReactElement {
  const [code, setCode] = useState('');
  const resend = useRequestCode();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);

  function submitCode(submittedCode: string): void {
    resend.reset();
    verification.mutate(
      { code: submittedCode, identifier },
      {
        // After any other failure the code may still be right, so it stays for a retry.
        onError: (error) => isApiError(error, 'invalid_code') && setCode(''),
        onSuccess: onVerified,
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    resend.mutate(identifier, { onSuccess: countdown.restart });
  }

  return (
    <Column>
      <CodeInput
        invalid={isApiError(verification.error, 'invalid_code')}
        onChange={changeCode}
        value={code}
      />
      <ErrorNotice error={verification.error ?? resend.error} />
      {resend.isSuccess && (
        <NoticeBanner message="We sent a new code." tone="positive" />
      )}
      <Button
        busy={verification.isPending}
        disabled={code.length < CODE_LENGTH}
        label="Continue"
        onPress={() => submitCode(code)}
      />
      <Row gap="none" justify="space-between" wrap>
        <Button
          label={
            getIdentifierKind(identifier) === 'email'
              ? 'Change address'
              : 'Change number'
          }
          onPress={onChangeIdentifier}
          variant="link"
        />
        {countdown.remainingSeconds > 0 ? (
          <AppText
            tabular
            tone="muted"
          >{`Resend in ${formatCountdown(countdown.remainingSeconds)}`}</AppText>
        ) : (
          <Button
            busy={resend.isPending}
            label="Resend code"
            onPress={resendCode}
            variant="link"
          />
        )}
      </Row>
    </Column>
  );
}
