import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import {
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryPlaceholder,
  SectionHeader,
} from '@/components';
import type { Schema } from '@/data';
import { useAttention } from '@/hooks/attention';
import { useOpenTab } from '@/navigation/useOpenTab';
import { formatCount, formatDateRange } from '@/utils';

import { AttentionGroupRow } from './AttentionGroupRow';
import { GROUP_DEFINITIONS } from './attentionGroups';

/** What will go wrong if nobody acts. For leads and owners. */
export function NeedsAttention(): ReactElement {
  const query = useAttention();
  return (
    <>
      <SectionHeader title="Needs attention" />
      {query.data ? (
        <AttentionCard attention={query.data} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<ListSkeleton count={3} />} />
      )}
    </>
  );
}

function AttentionCard({
  attention,
}: {
  attention: Schema<'Attention'>;
}): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { count: unapprovedCount, from, to } = attention.unapprovedEntries;

  const rows = GROUP_DEFINITIONS.flatMap((definition) => {
    const group = attention[definition.key];
    const [firstItem] = group.items;
    return firstItem
      ? [
          <AttentionGroupRow
            definition={definition}
            firstItem={firstItem}
            group={group}
            key={definition.key}
          />,
        ]
      : [];
  });
  if (attention.importErrorCount > 0) {
    rows.push(
      <ListRow
        key="importErrors"
        leading={<IconTile icon={FileX} tone="negative" />}
        onPress={() => navigation.navigate('ImportSettings')}
        subtitle="Some bookings didn’t come through"
        title={formatCount(attention.importErrorCount, 'import error')}
      />,
    );
  }
  if (from && to) {
    rows.push(
      <ListRow
        icon={ClipboardCheck}
        key="unapprovedEntries"
        onPress={() =>
          openTab('Timesheets', { filter: 'unapproved', from, to })
        }
        subtitle={formatDateRange({ from, to })}
        title={`${formatCount(unapprovedCount, 'timesheet')} to approve`}
      />,
    );
  }

  return (
    <ListCard>
      {rows.length > 0 ? (
        rows
      ) : (
        <ListRow
          leading={<IconTile icon={CircleCheck} tone="positive" />}
          subtitle="Nothing needs you right now"
          title="All clear"
        />
      )}
    </ListCard>
  );
}
