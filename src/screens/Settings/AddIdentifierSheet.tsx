import { useState, type ReactElement } from 'react';

import { BottomSheet, showToast } from '@/components';
import { useAddIdentifier } from '@/hooks/account';
import { CodeForm, IdentifierForm } from '@/screens/Auth';
import {
  formatIdentifier,
  getIdentifierKind,
  type IdentifierInput,
  type IdentifierKind,
} from '@/utils';

interface Props {
  initialKind: IdentifierKind;
  onClose: () => void;
}

export function AddIdentifierSheet({
  initialKind,
  onClose,
}: Props): ReactElement {
  const addIdentifier = useAddIdentifier();
  const [input, setInput] = useState<IdentifierInput>({
    kind: initialKind,
    text: '',
  });
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(identifier: string): void {
    addIdentifier.reset();
    setInput({ kind: getIdentifierKind(identifier), text: identifier });
    setIsCodeSent(true);
  }

  function finishVerification(): void {
    onClose();
    showToast(`You can now sign in with ${formatIdentifier(input.text)}`);
  }

  return (
    <BottomSheet
      onClose={onClose}
      subtitle={
        isCodeSent
          ? `We sent 6 digits to ${formatIdentifier(input.text)}`
          : 'Invites sent to it will reach you too.'
      }
      title={isCodeSent ? 'Enter your code' : 'Add e-mail or phone'}
      visible
    >
      {isCodeSent ? (
        <CodeForm
          identifier={input.text}
          onChangeIdentifier={() => setIsCodeSent(false)}
          onVerified={finishVerification}
          verification={addIdentifier}
        />
      ) : (
        <IdentifierForm initialValue={input} onCodeSent={showCodeForm} />
      )}
    </BottomSheet>
  );
}
