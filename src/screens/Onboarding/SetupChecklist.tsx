import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Column,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
} from '@/components';
import { useSetupProgress } from '@/hooks/organization';
import { useIsReadOnly, useMembership } from '@/hooks/session';

const STEPS = [
  {
    doneSubtitle: 'Done. Add another',
    icon: MapPin,
    key: 'hasLocation',
    route: 'LocationForm',
    subtitle: 'Pin the venue where crew check in',
    title: 'Add a location',
  },
  {
    doneSubtitle: 'Done. Invite another',
    icon: UserPlus,
    key: 'hasCrew',
    route: 'InviteMember',
    subtitle: 'By e-mail or phone number',
    title: 'Invite your crew',
  },
  {
    doneSubtitle: 'Done. Add another',
    icon: Ticket,
    key: 'hasBooking',
    route: 'BookingForm',
    subtitle: 'Then assign crew to it',
    title: 'Add your first booking',
  },
] as const;

/** A new owner's first steps. It renders nothing for other roles, or once every step is done. */
export function SetupChecklist(): null | ReactElement {
  const { role } = useMembership();
  const isReadOnly = useIsReadOnly();
  return role === 'owner' && !isReadOnly ? <OwnerChecklist /> : null;
}

function OwnerChecklist(): null | ReactElement {
  const navigation = useNavigation();
  const { data: progress, refetch } = useSetupProgress();
  const doneCount = STEPS.filter(({ key }) => progress?.[key]).length;
  const isComplete = doneCount === STEPS.length;

  // The steps are completed on other screens, whose mutations belong to other topics.
  useFocusEffect(
    useCallback(() => {
      if (!isComplete) {
        void refetch({ cancelRefetch: false });
      }
    }, [isComplete, refetch]),
  );

  if (!progress || isComplete) {
    return null;
  }

  return (
    <ListCard>
      <Column>
        <Row justify="space-between">
          <AppText role="heading" variant="section">
            Get set up
          </AppText>
          <AppText
            tone="muted"
            variant="caption"
          >{`${doneCount} of ${STEPS.length} done`}</AppText>
        </Row>
        <ProgressBar
          label="Setup progress"
          progress={doneCount / STEPS.length}
          tone="positive"
        />
      </Column>
      {STEPS.map(({ doneSubtitle, icon, key, route, subtitle, title }) =>
        progress[key] ? (
          <ListRow
            key={key}
            leading={<IconTile icon={Check} tone="positive" />}
            onPress={() => navigation.navigate(route)}
            subtitle={doneSubtitle}
            subtitleTone="positive"
            title={title}
          />
        ) : (
          <ListRow
            icon={icon}
            key={key}
            onPress={() => navigation.navigate(route)}
            subtitle={subtitle}
            title={title}
          />
        ),
      )}
      {!progress.hasBooking && (
        <Button
          label="Import bookings instead"
          onPress={() => navigation.navigate('BookingImport')}
          variant="link"
        />
      )}
    </ListCard>
  );
}
