import type { ReactElement, ReactNode } from 'react';

import { AppText, Column } from '@/components/atoms';

type Props = {
  children: ReactNode;
  error?: string;
  hint?: string;
  label: string;
};

/** A label above an input, and below it the error or else the hint. */
export function FieldFrame({
  children,
  error,
  hint,
  label,
}: Props): ReactElement {
  const footnote = error ?? hint;

  return (
    <Column gap="sm">
      <AppText tone="muted" variant="captionStrong">
        {label}
      </AppText>
      {children}
      {footnote ? (
        <AppText
          role={error ? 'alert' : undefined}
          tone={error ? 'negative' : 'muted'}
          variant="caption"
        >
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}
