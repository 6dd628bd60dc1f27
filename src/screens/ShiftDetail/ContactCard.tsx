import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, Column, ListCard, ListRow } from '@/components';
import type { Schema } from '@/data';
import { CallButton } from '@/screens/shared';
import { formatIdentifier } from '@/utils';

interface Props {
  isOwn: boolean;
  shift: Schema<'Shift'>;
}

/** The person to call about a shift: the lead for its member, and the member for a manager. */
export function ContactCard({ isOwn, shift }: Props): null | ReactElement {
  const navigation = useNavigation();
  const { lead, memberId, memberName, memberPhone } = shift;

  if (isOwn) {
    return (
      lead && (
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
      )
    );
  }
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
