import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import {
  Button,
  CardSkeleton,
  QueryContent,
  Row,
  showToast,
  StackScreen,
} from '@/components';
import type { Schema } from '@/data';
import { useTimesheetDetail } from '@/hooks/timesheets';
import type { ScreenProps } from '@/navigation/types';
import {
  ApproveButton,
  EditRestrictionNotice,
  getApprovableEntry,
} from '@/screens/shared';

import { CheckInOutCard } from './CheckInOutCard';
import { FlagsSection } from './FlagsSection';
import { HistorySection } from './HistorySection';
import { SummaryCard } from './SummaryCard';

export function TimesheetDetailScreen({
  route,
}: ScreenProps<'TimesheetDetail'>): ReactElement {
  const query = useTimesheetDetail(route.params.shiftId);

  return (
    <StackScreen
      footer={query.data?.row.canEdit && <RowActions row={query.data.row} />}
      onRefresh={query.refetch}
      title="Timesheet"
    >
      <QueryContent query={query} skeleton={<CardSkeleton leading="avatar" />}>
        {({ history, row }) => (
          <>
            <EditRestrictionNotice row={row} />
            <SummaryCard row={row} />
            <FlagsSection row={row} />
            <CheckInOutCard row={row} />
            <HistorySection history={history} timeZone={row.timezone} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

function RowActions({ row }: { row: Schema<'TimesheetRow'> }): ReactElement {
  const navigation = useNavigation();
  const entry = getApprovableEntry(row);

  function finishReview(): void {
    showToast('Timesheet approved');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Row wrap>
      <Button
        fill
        icon={row.timeEntry ? Pencil : Plus}
        label={row.timeEntry ? 'Edit times' : 'Add times'}
        onPress={() =>
          navigation.navigate('TimeEntryForm', { shiftId: row.shiftId })
        }
        variant={row.actualMinutes === null ? 'primary' : 'secondary'}
      />
      {entry && (
        <ApproveButton
          entry={entry}
          memberName={row.memberName}
          onApproved={finishReview}
          placement="footer"
        />
      )}
    </Row>
  );
}
