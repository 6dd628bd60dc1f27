import type { ReactElement } from 'react';

import { ListCard, ListRow, SectionHeader } from '@/components';
import type { Schema } from '@/data';
import { formatRelativeDate } from '@/utils';

import { PlacePinAction } from './PlacePinAction';

const MAX_ROW_COUNT = 5;

/** The next venues where nobody could check in. */
export function UpcomingDrafts({
  drafts,
}: {
  drafts: readonly Schema<'UpcomingDraft'>[];
}): null | ReactElement {
  if (drafts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        detail={
          drafts.length > MAX_ROW_COUNT
            ? `First ${MAX_ROW_COUNT} of ${drafts.length}`
            : undefined
        }
        title="Coming up without a pin"
      />
      <ListCard>
        {drafts.slice(0, MAX_ROW_COUNT).map((draft) => (
          <ListRow
            key={draft.id}
            subtitle={formatRelativeDate(draft.startsAt, draft.timezone)}
            title={draft.name}
            trailing={<PlacePinAction location={draft} />}
          />
        ))}
      </ListCard>
    </>
  );
}
