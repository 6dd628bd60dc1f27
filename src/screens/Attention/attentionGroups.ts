import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { StatusTone } from '@/assets/theme';
import type { IconComponent } from '@/components';
import type { Schema } from '@/data';
import { getEventTitle } from '@/screens/shared';
import { formatCount } from '@/utils';

export type AttentionItem = Schema<'AttentionItem'>;

export interface GroupDefinition {
  formatItemTitle: (item: AttentionItem) => string;
  formatTitle: (count: number) => string;
  hint: string;
  icon: IconComponent;
  key:
    | 'missingCheckouts'
    | 'unconfirmedShifts'
    | 'unfilledSeats'
    | 'unpinnedLocations';
  tone: StatusTone;
}

function formatMemberAndEvent(item: AttentionItem): string {
  return `${item.memberName ?? ''} · ${getEventTitle(item)}`;
}

/** Ordered by how soon each becomes a problem on site. */
export const GROUP_DEFINITIONS: GroupDefinition[] = [
  {
    formatItemTitle: (item) => `${getEventTitle(item)} needs ${item.count}`,
    formatTitle: (count) => `${formatCount(count, 'seat')} to fill`,
    hint: 'Choose an event to find cover.',
    icon: UserPlus,
    key: 'unfilledSeats',
    tone: 'caution',
  },
  {
    formatItemTitle: formatMemberAndEvent,
    formatTitle: (count) => `${formatCount(count, 'shift')} not confirmed`,
    hint: 'These start within 48 hours.',
    icon: MessageCircleQuestionMark,
    key: 'unconfirmedShifts',
    tone: 'caution',
  },
  {
    formatItemTitle: (item) => item.locationName,
    formatTitle: (count) => `${formatCount(count, 'venue')} without a pin`,
    hint: 'Crew can’t check in until the pin is placed.',
    icon: MapPinOff,
    key: 'unpinnedLocations',
    tone: 'negative',
  },
  {
    formatItemTitle: formatMemberAndEvent,
    formatTitle: (count) => formatCount(count, 'missing check-out'),
    hint: 'Add the end time, so that the hours are paid.',
    icon: TimerOff,
    key: 'missingCheckouts',
    tone: 'negative',
  },
];
