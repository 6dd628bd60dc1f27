import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { NoticeBanner } from '@/components';
import { useMembership } from '@/hooks/session';
import { formatCount } from '@/utils';

import { UpgradeSheet } from './UpgradeSheet';

const NOTICE_DAY_COUNT = 7;

/** For an owner: a notice in the trial's last week, then the read-only message. Otherwise nothing. */
export function TrialBanner(): null | ReactElement {
  const { billing, role } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = {
    label: 'How to upgrade',
    onPress: () => setIsSheetOpen(true),
  };

  if (
    role !== 'owner' ||
    billing.plan !== 'trial' ||
    billing.trialDaysLeft > NOTICE_DAY_COUNT
  ) {
    return null;
  }

  return (
    <>
      {billing.trialExpired ? (
        <NoticeBanner
          action={action}
          icon={Lock}
          message="You have read-only access until you upgrade. Your crew can still check in."
          title="Your trial has ended"
          tone="caution"
        />
      ) : (
        <NoticeBanner
          action={action}
          icon={Hourglass}
          message="Upgrade to keep making changes."
          title={`Your trial ends in ${formatCount(billing.trialDaysLeft, 'day')}`}
        />
      )}
      <UpgradeSheet
        onClose={() => setIsSheetOpen(false)}
        visible={isSheetOpen}
      />
    </>
  );
}
