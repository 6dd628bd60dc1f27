import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceChip, Column, Row, TextField } from '@/components';
import { MAX_NOTE_LENGTH } from '@/screens/shared';
import { getFirstName } from '@/utils';

import type { FieldsProps } from './TimeFields';

const NEW_ENTRY_NOTES = ['Phone died', 'No signal', 'Forgot to check in'];
const EDIT_NOTES = ['Forgot to check out', 'Phone died', 'Checked in late'];

export function NoteFields({ form, row }: FieldsProps): ReactElement {
  const { control, setValue } = form;
  const note = useWatch({ control, name: 'note' });
  const commonNotes = row.timeEntry ? EDIT_NOTES : NEW_ENTRY_NOTES;
  // A tap on a suggestion must not replace typed text.
  const showsSuggestions =
    row.canEdit && (note === '' || commonNotes.includes(note));

  return (
    <Column>
      <TextField
        control={control}
        disabled={!row.canEdit}
        hint={`${getFirstName(row.memberName)} will see the change and this note.`}
        label="Note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        name="note"
        placeholder="What happened?"
      />
      {showsSuggestions && (
        <Row gap="sm" wrap>
          {commonNotes.map((text) => (
            <ChoiceChip
              key={text}
              label={text}
              onPress={() =>
                setValue('note', text, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
              selected={note === text}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
