import { showToast } from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useUpdateMember } from '@/hooks/members';

export interface MemberSheetProps {
  member: Schema<'Member'>;
  onClose: () => void;
}

interface MemberSheet {
  /** Saves `changes`, then closes the sheet and shows `successMessage`. */
  saveChanges: (
    changes: Schema<'MemberUpdate'>,
    successMessage: string,
  ) => void;
  sheetProps: {
    busy: boolean;
    errorMessage: null | string;
    onClose: () => void;
  };
}

export function useMemberSheet({
  member,
  onClose,
}: MemberSheetProps): MemberSheet {
  const { error, isPending, mutate } = useUpdateMember(member.id);

  return {
    saveChanges: (changes, successMessage) =>
      mutate(changes, {
        onSuccess: () => {
          onClose();
          showToast(successMessage);
        },
      }),
    sheetProps: {
      busy: isPending,
      errorMessage: error && getErrorMessage(error),
      onClose,
    },
  };
}
