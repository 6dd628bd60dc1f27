import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmationSheet } from '@/components';
import { getServerNow, type Schema } from '@/data';
import { formatTime, getMinutesBetween, toIsoInstant } from '@/utils';

/** With more of the shift left than this, a tap is as likely a slip as a decision. */
const MAX_MINUTES_LEFT_WITHOUT_ASKING = 30;

export function CheckOutButton({
  shift,
}: {
  shift: Schema<'Shift'>;
}): ReactElement {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function openCheckOut(): void {
    setIsAsking(false);
    navigation.navigate('CheckOut', { shiftId: shift.id });
  }

  function handlePress(): void {
    const minutesLeft = getMinutesBetween(
      toIsoInstant(getServerNow()),
      shift.endsAt,
    );
    if (minutesLeft > MAX_MINUTES_LEFT_WITHOUT_ASKING) {
      setIsAsking(true);
    } else {
      openCheckOut();
    }
  }

  return (
    <>
      <Button icon={LogOut} label="Check out" onPress={handlePress} />
      <ConfirmationSheet
        cancelLabel="Keep working"
        confirmLabel="Check out now"
        message={`This shift runs until ${formatTime(shift.endsAt, shift.location.timezone)}. Your time stops now, and you can’t check in to it again.`}
        onClose={() => setIsAsking(false)}
        onConfirm={openCheckOut}
        title="Check out early?"
        visible={isAsking}
      />
    </>
  );
}
