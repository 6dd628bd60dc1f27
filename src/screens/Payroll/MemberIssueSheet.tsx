import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Avatar, BottomSheet, ListRow } from '@/components';
import type { Schema } from '@/data';
import { formatCount } from '@/utils';

const ISSUES = {
  open: {
    countField: 'openEntryCount',
    message:
      'A period can’t be locked until every shift in it has ended. Add the missing end times, or wait for anyone who is still working.',
    title: 'Not checked out',
  },
  unrated: {
    countField: 'unratedEntryCount',
    message:
      'These shifts pay nothing yet. Set an hourly rate that starts on or before the first of them.',
    title: 'Without a rate',
  },
} as const;

export type MemberIssue = keyof typeof ISSUES;

type Props = {
  issue: MemberIssue;
  onClose: () => void;
  payroll: Schema<'Payroll'>;
};

export function listAffectedMembers(
  payroll: Schema<'Payroll'>,
  issue: MemberIssue,
): Schema<'PayrollMember'>[] {
  return payroll.members.filter(
    (member) => member[ISSUES[issue].countField] > 0,
  );
}

/** Lists the members that `issue` affects, each leading to the screen that fixes it. */
export function MemberIssueSheet({
  issue,
  onClose,
  payroll,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { countField, message, title } = ISSUES[issue];

  function openFix(memberId: string): void {
    onClose();
    if (issue === 'unrated') {
      navigation.navigate('MemberDetail', { memberId });
    } else {
      navigation.navigate('PayrollMember', {
        memberId,
        payPeriodId: payroll.payPeriod.id,
      });
    }
  }

  return (
    <BottomSheet onClose={onClose} title={title} visible>
      <AppText tone="muted">{message}</AppText>
      {listAffectedMembers(payroll, issue).map((member) => (
        <ListRow
          key={member.memberId}
          leading={<Avatar name={member.displayName} />}
          onPress={() => openFix(member.memberId)}
          subtitle={formatCount(member[countField], 'shift')}
          title={member.displayName}
        />
      ))}
    </BottomSheet>
  );
}
