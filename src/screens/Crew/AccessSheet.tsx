import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, NoticeBanner } from '@/components';
import { useMembership } from '@/hooks/session';

import { AccessInput } from './AccessInput';
import { accessSchema } from './memberSchemas';
import { useMemberSheet, type MemberSheetProps } from './useMemberSheet';

const schema = z.object({ access: accessSchema });

export function AccessSheet(props: MemberSheetProps): ReactElement {
  const { displayName, id, locationIds, role } = props.member;
  const isSelf = useMembership().memberId === id;
  const { saveChanges, sheetProps } = useMemberSheet(props);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { access: { locationIds, role } },
    resolver: zodResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'access' });

  return (
    <FormSheet
      {...sheetProps}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(({ access }) => saveChanges(access, 'Role saved'))}
      subtitle={displayName}
      title="Change role"
    >
      <AccessInput
        error={fieldState.error?.message}
        onChange={field.onChange}
        value={field.value}
      />
      {isSelf && field.value.role !== 'owner' && (
        <NoticeBanner
          message="You’ll lose owner access at once, and only another owner can give it back."
          tone="caution"
        />
      )}
    </FormSheet>
  );
}
