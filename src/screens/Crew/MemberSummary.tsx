import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  IconTextRow,
  Row,
  showToast,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { usePlatformServices } from '@/platform';
import { CallButton } from '@/screens/shared';
import { formatIdentifier } from '@/utils';

interface Props {
  member: Schema<'Member'>;
}

export function MemberSummary({ member }: Props): ReactElement {
  const { links } = usePlatformServices();
  const isSelf = useMembership().memberId === member.id;
  const { displayName, email, phone } = member;

  async function openMailApp(address: string): Promise<void> {
    const url = `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
    if (!(await links.openUrl(url))) {
      showToast('No mail app is set up on this device.', 'caution');
    }
  }

  return (
    <Card>
      <Row>
        <Avatar name={displayName} size="large" />
        <Column align="flex-start" fill gap="sm">
          <AppText role="heading" variant="heading">
            {displayName}
          </AppText>
          <MemberStatusChip member={member} />
        </Column>
      </Row>
      {email ? (
        <IconTextRow icon={Mail} numberOfLines={2} text={email} />
      ) : null}
      {phone ? (
        <IconTextRow icon={Phone} text={formatIdentifier(phone)} />
      ) : null}
      {!isSelf && (email ?? phone) ? (
        <Row>
          {phone ? (
            <CallButton fill label="Call" phone={phone} size="compact" />
          ) : null}
          {email ? (
            <Button
              fill
              icon={Mail}
              label="E-mail"
              onPress={() => openMailApp(email)}
              size="compact"
              variant="secondary"
            />
          ) : null}
        </Row>
      ) : null}
    </Card>
  );
}

function MemberStatusChip({ member }: Props): ReactElement {
  if (!member.active) {
    return <StatusChip icon={UserX} label="Deactivated" tone="muted" />;
  }
  return member.invitePending ? (
    <StatusChip icon={Send} label="Invited" tone="accent" />
  ) : (
    <StatusChip icon={Check} label="Active" tone="positive" />
  );
}
