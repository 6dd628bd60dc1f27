import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField } from '@/components';
import { buildNameSchema, MAX_NAME_LENGTH } from '@/screens/shared';

import { useMemberSheet, type MemberSheetProps } from './useMemberSheet';

const schema = z.object({
  displayName: buildNameSchema('Enter a name.'),
  firstName: buildNameSchema('Enter a first name.'),
  lastName: z.string().trim(),
});

export function NamesSheet(props: MemberSheetProps): ReactElement {
  const { displayName, firstName, lastName } = props.member;
  const { saveChanges, sheetProps } = useMemberSheet(props);
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { displayName, firstName, lastName },
    resolver: zodResolver(schema),
  });
  const fieldProps = {
    autoCapitalize: 'words',
    autoComplete: 'off',
    control,
    maxLength: MAX_NAME_LENGTH,
  } as const;

  return (
    <FormSheet
      {...sheetProps}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((names) => saveChanges(names, 'Name saved'))}
      title="Change name"
    >
      <TextField
        {...fieldProps}
        label="Name in Crewpin"
        name="displayName"
        onSubmitEditing={() => setFocus('firstName')}
        returnKeyType="next"
        submitBehavior="submit"
      />
      <TextField
        {...fieldProps}
        label="First name for payroll"
        name="firstName"
        onSubmitEditing={() => setFocus('lastName')}
        returnKeyType="next"
        submitBehavior="submit"
      />
      <TextField
        {...fieldProps}
        hint="Spell both as your payroll provider has them."
        label="Last name for payroll"
        name="lastName"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
