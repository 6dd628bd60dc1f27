import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Avatar, BottomSheet, Button, ListRow, RadioRow } from '@/components';
import { useMe, useMembership, useSelectOrganization } from '@/hooks/session';
import { PendingInvites } from '@/screens/Onboarding';
import { ROLE_LABELS } from '@/screens/shared';
import { joinDetails } from '@/utils';

export function OrganizationSwitcher(): ReactElement {
  const navigation = useNavigation();
  const memberships = useMe().data?.memberships ?? [];
  const current = useMembership();
  const selectOrganization = useSelectOrganization();
  const [isOpen, setIsOpen] = useState(false);

  function switchOrganization(organizationId: string): void {
    setIsOpen(false);
    selectOrganization(organizationId);
  }

  function openCreateForm(): void {
    setIsOpen(false);
    navigation.navigate('CreateOrganization');
  }

  return (
    <>
      <ListRow
        icon={Building2}
        onPress={() => setIsOpen(true)}
        subtitle={joinDetails(ROLE_LABELS[current.role], 'Switch organization')}
        title={current.organizationName}
      />
      <BottomSheet
        footer={
          <Button
            icon={Plus}
            label="Create an organization"
            onPress={openCreateForm}
            variant="secondary"
          />
        }
        onClose={() => setIsOpen(false)}
        title="Your organizations"
        visible={isOpen}
      >
        {memberships.map(({ organizationId, organizationName, role }) => (
          <RadioRow
            checked={organizationId === current.organizationId}
            key={organizationId}
            leading={<Avatar name={organizationName} />}
            onPress={() => switchOrganization(organizationId)}
            subtitle={ROLE_LABELS[role]}
            title={organizationName}
          />
        ))}
        <PendingInvites />
      </BottomSheet>
    </>
  );
}
