import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button, showToast } from '@/components';
import { getErrorMessage, isApiError, type Schema } from '@/data';
import { useApproveTimeEntry } from '@/hooks/timesheets';

interface Props {
  entry: Schema<'TimeEntry'>;
  memberName: string;
  onApproved?: () => void;
  placement: 'footer' | 'row';
}

export function ApproveButton({
  entry,
  memberName,
  onApproved,
  placement,
}: Props): ReactElement {
  const approval = useApproveTimeEntry();

  async function approveEntry(): Promise<void> {
    try {
      await approval.mutateAsync(entry);
      onApproved?.();
    } catch (error) {
      const message = isApiError(error, 'version_conflict')
        ? 'These times just changed. Check them, then approve.'
        : getErrorMessage(error);
      showToast(message, 'negative');
    }
  }

  return (
    <Button
      accessibilityLabel={`Approve ${memberName}`}
      // A virtualized list reuses this component for other entries.
      busy={approval.isPending && approval.variables.id === entry.id}
      label="Approve"
      onPress={approveEntry}
      {...(placement === 'row'
        ? { size: 'compact', variant: 'secondary' }
        : { fill: true, icon: Check })}
    />
  );
}
