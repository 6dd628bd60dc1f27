import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, Column, ListCard, ListRow } from '@/components';
import type { Schema } from '@/data';
import { CallButton } from '@/screens/shared';
import { formatIdentifier } from '@/utils';

export function LeadCard({
  lead,
}: {
  lead: Schema<'LeadContact'>;
}): ReactElement {
  return (
    <ListCard>
      <ListRow
        control={
          <CallButton
            accessibilityLabel="Call your lead"
            label="Call"
            phone={lead.phone}
            size="compact"
          />
        }
        leading={<Avatar name={lead.name} />}
        subtitle="Your lead"
        title={lead.name}
      />
    </ListCard>
  );
}

export function MemberCard({
  shift,
}: {
  shift: Schema<'Shift'>;
}): ReactElement {
  const navigation = useNavigation();
  const { memberId, memberName, memberPhone } = shift;

  return (
    <ListCard>
      <Column gap="sm">
        <ListRow
          leading={<Avatar name={memberName} />}
          onPress={() => navigation.navigate('MemberDetail', { memberId })}
          subtitle={
            memberPhone ? formatIdentifier(memberPhone) : 'No phone number'
          }
          title={memberName}
        />
        {memberPhone ? (
          <CallButton
            accessibilityLabel={`Call ${memberName}`}
            label="Call"
            phone={memberPhone}
            size="compact"
          />
        ) : null}
      </Column>
    </ListCard>
  );
}
