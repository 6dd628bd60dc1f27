import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { Column, IconTextRow, ListCard, ListRow } from '@/components';
import type { ShiftWithEntry } from '@/hooks/shifts';
import { EntryStats, FlagChips } from '@/screens/shared';

export function EntryCard({ shift }: { shift: ShiftWithEntry }): ReactElement {
  const navigation = useNavigation();
  const { flags, note } = shift.timeEntry;

  return (
    <ListCard>
      <Column>
        <EntryStats shift={shift} />
        {flags.length > 0 && <FlagChips flags={flags} />}
        {note ? <IconTextRow icon={StickyNote} text={note} /> : null}
      </Column>
      <ListRow
        icon={ClipboardList}
        onPress={() =>
          navigation.navigate('TimesheetDetail', { shiftId: shift.id })
        }
        subtitle="Hours, distances and edits"
        title="Timesheet"
      />
    </ListCard>
  );
}
