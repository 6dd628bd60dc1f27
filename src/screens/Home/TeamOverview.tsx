import type { ReactElement } from 'react';

import { SectionHeader } from '@/components';
import { useSetupProgress } from '@/hooks/organization';
import { useMembership } from '@/hooks/session';
import { useBoard } from '@/hooks/shifts';
import { useOpenTab } from '@/navigation/useOpenTab';
import { NeedsAttention } from '@/screens/Attention';
import { AttendanceTiles } from '@/screens/Board';

export function TeamOverview(): ReactElement {
  const { role } = useMembership();

  return (
    <>
      <CrewToday />
      {role === 'owner' ? <OwnerAttention /> : <NeedsAttention />}
    </>
  );
}

/** The board's totals. It renders nothing on a day without shifts. */
function CrewToday(): null | ReactElement {
  const openTab = useOpenTab();
  const { data: board } = useBoard();

  if (!board?.locations.some(({ shifts }) => shifts.length > 0)) {
    return null;
  }
  return (
    <>
      <SectionHeader
        action={{ label: 'See who’s in', onPress: () => openTab('Board') }}
        title="Crew today"
      />
      <AttendanceTiles board={board} />
    </>
  );
}

/** Until the first booking, the setup checklist says what to do. */
function OwnerAttention(): null | ReactElement {
  const { data: progress, isPending } = useSetupProgress();
  return isPending || progress?.hasBooking === false ? null : (
    <NeedsAttention />
  );
}
