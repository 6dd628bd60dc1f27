import type { ReactElement } from 'react';

import { AppText } from '../AppText';

/** Above this many characters, a name at title size takes more than two lines on a small phone. */
const MAX_TITLE_LENGTH = 32;

type Props = { align?: 'center'; name: string; numberOfLines?: number };

/** The name of an event or a person at the top of a card. A long name takes a smaller size. */
export function NameHeading({ name, ...textProps }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      variant={name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
      {...textProps}
    >
      {name}
    </AppText>
  );
}
