import { useEffect, useRef } from 'react';

import { showToast } from '@/components';
import type { Membership } from '@/hooks/session';
import { ROLE_LABELS } from '@/screens/shared';

/** Explains a role change or a deactivation, either of which replaces the open screens. */
export function useAccessChangeToast(membership: Membership | undefined): void {
  const previousMembership = useRef(membership);

  useEffect(() => {
    const previous = previousMembership.current;
    previousMembership.current = membership;
    if (previous && previous.role !== membership?.role) {
      showToast(
        membership
          ? `Your role is now ${ROLE_LABELS[membership.role]}.`
          : `You no longer have access to ${previous.organizationName}.`,
        'info',
      );
    }
  }, [membership]);
}
