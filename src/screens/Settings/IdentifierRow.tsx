import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet, IconButton, ListRow } from '@/components';
import { getErrorMessage } from '@/data';
import { useRemoveIdentifier } from '@/hooks/account';
import { formatIdentifier, getIdentifierKind } from '@/utils';

interface Props {
  id: string;
  identifier: string;
  isRemovable: boolean;
}

export function IdentifierRow({
  id,
  identifier,
  isRemovable,
}: Props): ReactElement {
  const removeIdentifier = useRemoveIdentifier();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = formatIdentifier(identifier);

  return (
    <>
      <ListRow
        control={
          isRemovable && (
            <IconButton
              icon={X}
              label={`Remove ${title}`}
              onPress={() => setIsConfirming(true)}
              tone="muted"
              variant="plain"
            />
          )
        }
        icon={getIdentifierKind(identifier) === 'email' ? Mail : Phone}
        subtitle="Verified"
        title={title}
      />
      <ConfirmationSheet
        busy={removeIdentifier.isPending}
        confirmLabel="Remove"
        destructive
        errorMessage={
          removeIdentifier.error && getErrorMessage(removeIdentifier.error)
        }
        message={`You won’t be able to sign in with ${title}, and we’ll send nothing more to it.`}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => removeIdentifier.mutate(id)}
        title="Remove this way to sign in?"
        visible={isConfirming}
      />
    </>
  );
}
