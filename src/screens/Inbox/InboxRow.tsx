import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, type StatusTone } from '@/assets/theme';
import {
  AppText,
  IconTile,
  ROW_HIT_SLOP,
  showToast,
  Touchable,
  type IconComponent,
} from '@/components';
import type { InboxItem } from '@/data/services/notifications';
import { useOpenTab } from '@/navigation/useOpenTab';
import { formatTime, joinDetails } from '@/utils';

const APPEARANCES: Record<
  InboxItem['kind'],
  { icon: IconComponent; tone: StatusTone }
> = {
  hours_edited: { icon: Pencil, tone: 'accent' },
  missing_checkout: { icon: TimerOff, tone: 'caution' },
  no_show: { icon: UserX, tone: 'negative' },
  shift_assigned: { icon: CalendarPlus, tone: 'positive' },
  shift_cancelled: { icon: CalendarX, tone: 'negative' },
  shift_changed: { icon: CalendarClock, tone: 'caution' },
  shift_declined: { icon: UserX, tone: 'caution' },
  shift_reminder: { icon: AlarmClock, tone: 'accent' },
};

type Props = { isNew: boolean; item: InboxItem };

export function InboxRow({ isNew, item }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  function openSubject(): void {
    const { bookingId, kind, shiftId } = item;
    if (!shiftId && bookingId) {
      showToast('This shift has been removed.', 'info');
    } else if (!shiftId) {
      // The notification concerns several shifts.
      openTab(kind === 'no_show' ? 'Board' : 'Home');
    } else if (kind === 'no_show' || kind === 'shift_declined') {
      navigation.navigate('FindCover', { shiftId });
    } else if (kind === 'hours_edited') {
      navigation.navigate('TimesheetDetail', { shiftId });
    } else {
      navigation.navigate('ShiftDetail', { shiftId });
    }
  }

  return (
    <Touchable hitSlop={ROW_HIT_SLOP} onPress={openSubject} style={styles.row}>
      <IconTile {...APPEARANCES[item.kind]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{item.title}</AppText>
        {item.body.split('\n').map((line, index) => (
          <AppText key={index} tone="muted" variant="caption">
            {line}
          </AppText>
        ))}
        <AppText tone={isNew ? 'accent' : 'muted'} variant="caption">
          {joinDetails(isNew && 'New', formatTime(item.createdAt))}
        </AppText>
      </View>
      {isNew && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  unreadDot: {
    backgroundColor: colors.accent,
    borderRadius: 4,
    height: 8,
    marginTop: 6,
    width: 8,
  },
}));
