import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  ConfirmationSheet,
  NoticeBanner,
  Row,
  StatusChip,
} from '@/components';
import { getApiBaseUrl, getErrorMessage } from '@/data';
import { useCreateImportKey } from '@/hooks/imports';
import { ErrorNotice } from '@/screens/shared';

import { CopyField } from './CopyField';

export function ImportKeyCard({ hasKey }: { hasKey: boolean }): ReactElement {
  const createKey = useCreateImportKey();
  const [isConfirming, setIsConfirming] = useState(false);
  const newKey = createKey.data?.importKey;

  return (
    <Card>
      <Row justify="space-between">
        <AppText fill variant="heading">
          Import key
        </AppText>
        {hasKey && <StatusChip icon={Check} label="Active" tone="positive" />}
      </Row>
      <AppText tone="muted">
        Give the key and the address to your booking software, and bookings
        arrive by themselves.
      </AppText>
      {newKey ? (
        <>
          <CopyField label="Key" value={newKey} />
          <NoticeBanner
            message="Copy the key now. It won’t be shown again."
            tone="caution"
          />
        </>
      ) : null}
      <CopyField
        hint="For setup: POST JSON here, with the key as the bearer token."
        label="Address"
        value={`${getApiBaseUrl()}/import/bookings`}
      />
      {!isConfirming && <ErrorNotice error={createKey.error} />}
      {hasKey ? (
        <Button
          icon={RefreshCw}
          label="Replace key"
          onPress={() => setIsConfirming(true)}
          size="compact"
          variant="secondary"
        />
      ) : (
        <Button
          busy={createKey.isPending}
          icon={KeyRound}
          label="Create key"
          onPress={() => createKey.mutate()}
        />
      )}
      <ConfirmationSheet
        busy={createKey.isPending}
        confirmLabel="Replace"
        destructive
        errorMessage={createKey.error && getErrorMessage(createKey.error)}
        message="The current key stops working at once. No bookings arrive until your software has the new one."
        onClose={() => setIsConfirming(false)}
        onConfirm={() =>
          createKey.mutate(undefined, {
            onSuccess: () => setIsConfirming(false),
          })
        }
        title="Replace the key?"
        visible={isConfirming}
      />
    </Card>
  );
}
