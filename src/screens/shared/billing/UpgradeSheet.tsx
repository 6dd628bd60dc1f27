import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import {
  AppText,
  BottomSheet,
  Button,
  Card,
  DetailRow,
  IconTextRow,
  SectionHeader,
} from '@/components';
import { useMe, useMembership } from '@/hooks/session';
import { formatIdentifier } from '@/utils';

interface Props {
  onClose: () => void;
  visible: boolean;
}

export function UpgradeSheet({ onClose, visible }: Props): ReactElement {
  const { organizationName } = useMembership();
  const identifier = useMe().data?.identifiers[0]?.identifier;

  return (
    <BottomSheet
      footer={<Button label="Got it" onPress={onClose} />}
      onClose={onClose}
      title="Upgrade Crewpin"
      visible={visible}
    >
      <AppText tone="muted">
        Ask your Crewpin provider to activate your plan, and give them these
        details. It takes effect at once.
      </AppText>
      <Card>
        <DetailRow label="Business" value={organizationName} />
        {identifier ? (
          <DetailRow label="Owner" value={formatIdentifier(identifier)} />
        ) : null}
      </Card>
      <SectionHeader
        title="After the trial, without a plan"
        variant="overline"
      />
      <IconTextRow
        icon={Check}
        text="Crew check in and team leads work as usual"
      />
      <IconTextRow icon={Check} text="Your booking software keeps importing" />
      <IconTextRow icon={Check} text="You can read and export everything" />
      <IconTextRow icon={Lock} text="Owners can’t add, edit or approve" />
    </BottomSheet>
  );
}
