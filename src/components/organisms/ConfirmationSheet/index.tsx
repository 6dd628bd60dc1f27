import type { ReactElement, ReactNode } from 'react';

import { AppText, Button } from '@/components/atoms';
import { NoticeBanner } from '@/components/molecules';

import { BottomSheet } from '../BottomSheet';

type Props = {
  busy?: boolean;
  cancelLabel?: string;
  /** Extra content below `message`, such as a required note. */
  children?: ReactNode;
  confirmLabel: string;
  destructive?: boolean;
  /** The failure of the confirmed action. A toast would be hidden behind the sheet. */
  errorMessage?: null | string;
  /** Says what will happen. */
  message: string;
  onClose: () => void;
  onConfirm: () => unknown;
  title: string;
  visible: boolean;
};

export function ConfirmationSheet({
  busy = false,
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  destructive = false,
  errorMessage,
  message,
  onClose,
  onConfirm,
  title,
  visible,
}: Props): ReactElement {
  return (
    <BottomSheet
      footer={
        <>
          <Button
            busy={busy}
            label={confirmLabel}
            onPress={onConfirm}
            variant={destructive ? 'destructiveFilled' : 'primary'}
          />
          <Button label={cancelLabel} onPress={onClose} variant="secondary" />
        </>
      }
      onClose={onClose}
      title={title}
      visible={visible}
    >
      <AppText tone="muted">{message}</AppText>
      {children}
      {errorMessage ? (
        <NoticeBanner message={errorMessage} tone="negative" />
      ) : null}
    </BottomSheet>
  );
}
