import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, Column } from '@/components/atoms';
import { NoticeBanner } from '@/components/molecules';

import { BottomSheet } from '../BottomSheet';
import { DiscardSheet } from '../DiscardGuard';

type Props = {
  busy: boolean;
  children: ReactNode;
  errorMessage?: null | string;
  isDirty: boolean;
  onClose: () => void;
  onSubmit: () => unknown;
  submitLabel?: string;
  subtitle?: string;
  title: string;
};

/** A short form in a sheet, shown while mounted. Closing it with unsaved input asks first. */
export function FormSheet({
  busy,
  children,
  errorMessage,
  isDirty,
  onClose,
  onSubmit,
  submitLabel = 'Save',
  subtitle,
  title,
}: Props): ReactElement {
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  return (
    <BottomSheet
      footer={
        <>
          {errorMessage ? (
            <NoticeBanner message={errorMessage} tone="negative" />
          ) : null}
          <Button busy={busy} label={submitLabel} onPress={onSubmit} />
        </>
      }
      onClose={isDirty ? () => setIsAskingToDiscard(true) : onClose}
      subtitle={subtitle}
      title={title}
      visible
    >
      <Column gap="lg">
        {children}
        <DiscardSheet
          onClose={() => setIsAskingToDiscard(false)}
          onDiscard={onClose}
          visible={isAskingToDiscard}
        />
      </Column>
    </BottomSheet>
  );
}
