import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components';
import { useBillingStatus } from '@/hooks/organization';
import { useMembership } from '@/hooks/session';
import { UpgradeSheet } from '@/screens/shared';
import { formatCount, formatDate } from '@/utils';

export function PlanRow(): ReactElement {
  const { billing: cachedStatus, timezone } = useMembership();
  const { plan, trialDaysLeft, trialEndsAt, trialExpired } =
    useBillingStatus().data ?? cachedStatus;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const endDate = formatDate(trialEndsAt, timezone, 'monthDay');

  if (plan === 'paid') {
    return (
      <ListRow
        icon={BadgeCheck}
        subtitle="Every feature is on"
        title="Plan active"
      />
    );
  }

  return (
    <>
      <ListRow
        icon={Hourglass}
        onPress={() => setIsSheetOpen(true)}
        subtitle={
          trialExpired ? `Read-only since ${endDate}` : `Free until ${endDate}`
        }
        title={
          trialExpired
            ? 'Trial ended'
            : `${formatCount(trialDaysLeft, 'trial day')} left`
        }
        tone={trialExpired ? 'caution' : 'default'}
      />
      <UpgradeSheet
        onClose={() => setIsSheetOpen(false)}
        visible={isSheetOpen}
      />
    </>
  );
}
