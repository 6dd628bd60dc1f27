import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import {
  AppText,
  Column,
  IconTile,
  ListCard,
  Row,
  SectionHeader,
  type IconComponent,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { formatDateTime } from '@/utils';

import { describeChanges } from './describeChanges';

type AuditRecord = Schema<'AuditRecord'>;

interface ActionAppearance {
  icon: IconComponent;
  phrase: string;
}

const DEFAULT_APPEARANCE = { icon: Pencil, phrase: 'made a change' };

const ACTION_APPEARANCES: Partial<
  Record<AuditRecord['action'], ActionAppearance>
> = {
  entry_approved: { icon: Check, phrase: 'approved' },
  entry_created: { icon: Plus, phrase: 'added the times' },
  entry_edited: { icon: Pencil, phrase: 'changed the times' },
  entry_repriced: { icon: Coins, phrase: 'changed the rate' },
  no_show_excused: { icon: UserCheck, phrase: 'excused the no-show' },
};

interface Props {
  history: readonly AuditRecord[];
  timeZone: string;
}

export function HistorySection({
  history,
  timeZone,
}: Props): null | ReactElement {
  return history.length === 0 ? null : (
    <>
      <SectionHeader title="History" />
      <ListCard>
        {history.map((record) => (
          <HistoryRow key={record.id} record={record} timeZone={timeZone} />
        ))}
      </ListCard>
    </>
  );
}

function HistoryRow({
  record,
  timeZone,
}: {
  record: AuditRecord;
  timeZone: string;
}): ReactElement {
  const membership = useMembership();
  const { icon, phrase } =
    ACTION_APPEARANCES[record.action] ?? DEFAULT_APPEARANCE;

  return (
    <Row accessible align="flex-start">
      <IconTile
        icon={icon}
        tone={record.action === 'entry_approved' ? 'positive' : 'accent'}
      />
      <Column fill gap="xs">
        <Column gap="none">
          <AppText variant="bodyStrong">{`${record.actorName} ${phrase}`}</AppText>
          <AppText tone="muted" variant="caption">
            {formatDateTime(record.createdAt)}
          </AppText>
        </Column>
        {describeChanges(record, timeZone, membership).map((change) => (
          <AppText key={change}>{change}</AppText>
        ))}
        {record.note ? (
          <AppText tone="muted">{`“${record.note}”`}</AppText>
        ) : null}
      </Column>
    </Row>
  );
}
