import Banknote from 'lucide-react-native/icons/banknote';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { ListCard, ListRow } from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { ROLE_LABELS } from '@/screens/shared';
import { formatHourlyRate, joinDetails } from '@/utils';

import { AccessSheet } from './AccessSheet';
import { formatLocationScope } from './memberFormat';
import { NamesSheet } from './NamesSheet';
import { RateSheet } from './RateSheet';

type SheetName = 'access' | 'names' | 'rate';

/** Role, rate and names. Only an owner with write access can open their editors. */
export function MemberSettings({
  member,
}: {
  member: Schema<'Member'>;
}): ReactElement {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const [openSheet, setOpenSheet] = useState<null | SheetName>(null);
  const isOwner = membership.role === 'owner';
  const { hourlyRateMinor, role } = member;
  const sheetProps = { member, onClose: () => setOpenSheet(null) };

  function getOpenHandler(sheetName: SheetName): (() => void) | undefined {
    return isOwner && !isReadOnly ? () => setOpenSheet(sheetName) : undefined;
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          onPress={getOpenHandler('access')}
          subtitle={joinDetails(
            ROLE_LABELS[role],
            role === 'lead' && formatLocationScope(member.locationIds),
          )}
          title="Role"
        />
        {(isOwner || hourlyRateMinor !== null) && (
          <ListRow
            icon={Banknote}
            onPress={getOpenHandler('rate')}
            subtitle={
              hourlyRateMinor === null
                ? 'Not set'
                : formatHourlyRate(hourlyRateMinor, membership)
            }
            subtitleTone={hourlyRateMinor === null ? 'caution' : 'muted'}
            title="Hourly rate"
          />
        )}
        {isOwner && (
          <ListRow
            icon={IdCard}
            onPress={getOpenHandler('names')}
            subtitle={`On payroll as ${member.firstName} ${member.lastName}`}
            title="Name"
          />
        )}
      </ListCard>
      {openSheet === 'access' && <AccessSheet {...sheetProps} />}
      {openSheet === 'rate' && <RateSheet {...sheetProps} />}
      {openSheet === 'names' && <NamesSheet {...sheetProps} />}
    </>
  );
}
