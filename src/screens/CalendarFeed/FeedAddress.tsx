import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  Column,
  ConfirmationSheet,
  IconTextRow,
  Row,
  showToast,
  StatusChip,
} from '@/components';
import { getErrorMessage } from '@/data';
import { useSetCalendarFeedEnabled } from '@/hooks/calendar';
import { usePlatformServices } from '@/platform';

export function FeedAddress({ url }: { url: string }): ReactElement {
  const { clipboard } = usePlatformServices();
  const setEnabled = useSetCalendarFeedEnabled();
  const [isConfirming, setIsConfirming] = useState(false);

  function copyAddress(): void {
    clipboard.writeText(url);
    showToast('Address copied');
  }

  return (
    <Column>
      <Card>
        <Row justify="space-between">
          <AppText variant="heading">Your address</AppText>
          <StatusChip icon={Check} label="On" tone="positive" />
        </Row>
        <AppText numberOfLines={2} tone="muted" variant="caption">
          {url}
        </AppText>
        <Button
          icon={Copy}
          label="Copy address"
          onPress={copyAddress}
          size="compact"
          variant="secondary"
        />
      </Card>
      <Card>
        <IconTextRow
          icon={Globe}
          text="For Google Calendar, open it on a computer, choose Other calendars, then From URL."
        />
        <IconTextRow
          icon={RefreshCw}
          text="Calendars can take hours to refresh. Crewpin always has the latest times."
        />
        <IconTextRow
          icon={Lock}
          text="Anyone with this address can see your shifts."
        />
      </Card>
      <Button
        label="Turn off calendar sync"
        onPress={() => setIsConfirming(true)}
        variant="link"
      />
      <ConfirmationSheet
        busy={setEnabled.isPending}
        confirmLabel="Turn off"
        destructive
        errorMessage={setEnabled.error && getErrorMessage(setEnabled.error)}
        message="This address stops working, and your calendar stops getting shifts. Turning it on again gives you a new address."
        onClose={() => setIsConfirming(false)}
        onConfirm={() => setEnabled.mutate(false)}
        title="Turn off calendar sync?"
        visible={isConfirming}
      />
    </Column>
  );
}
