import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { Button, showToast } from '@/components';
import { showErrorToast } from '@/hooks/showErrorToast';
import { useApproveUnflaggedEntries } from '@/hooks/timesheets';
import { formatCount, formatNumber, type DateRange } from '@/utils';

interface Props {
  count: number;
  disabled: boolean;
  range: DateRange;
}

export function ApproveAllButton({
  count,
  disabled,
  range,
}: Props): ReactElement {
  const approval = useApproveUnflaggedEntries();

  async function approveEntries(): Promise<void> {
    try {
      const { approvedCount } = await approval.mutateAsync(range);
      showToast(`${formatCount(approvedCount, 'timesheet')} approved`);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      busy={approval.isPending}
      disabled={disabled}
      icon={CheckCheck}
      label={`Approve ${formatNumber(count)} without flags`}
      onPress={approveEntries}
    />
  );
}

/** Opens the pay period that contains `date`. */
export function OpenPayrollButton({
  date,
}: {
  date: string | undefined;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Button
      icon={Wallet}
      label="Continue to Payroll"
      onPress={() => navigation.navigate('Payroll', { date })}
      variant="secondary"
    />
  );
}
