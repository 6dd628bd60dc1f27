import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../ConfirmationSheet';

type DiscardGuard = {
  /** Call it after a successful save, before navigating away. */
  allowLeave: () => void;
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
};

/** Asks before the back button, a swipe or any other navigation removes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
    discardSheet: (
      <DiscardSheet
        onClose={() => setBlockedAction(null)}
        onDiscard={discardInput}
        visible={blockedAction !== null}
      />
    ),
  };
}

export function DiscardSheet({
  onDiscard,
  ...sheetProps
}: {
  onClose: () => void;
  onDiscard: () => void;
  visible: boolean;
}): ReactElement {
  return (
    <ConfirmationSheet
      {...sheetProps}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      message="What you entered here hasn’t been saved."
      onConfirm={onDiscard}
      title="Discard changes?"
    />
  );
}
