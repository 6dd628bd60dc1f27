import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ListSkeleton,
  PagedList,
  SearchField,
  SegmentedControl,
  StackScreen,
} from '@/components';
import { useMembers } from '@/hooks/members';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { TrialBanner } from '@/screens/shared';

import { MemberRow } from './MemberRow';

const FILTER_OPTIONS = [
  { label: 'Active', value: 'active' },
  { label: 'Deactivated', value: 'deactivated' },
] as const;

export function CrewScreen({ navigation }: ScreenProps<'Crew'>): ReactElement {
  const { role } = useMembership();
  const isReadOnly = useIsReadOnly();
  const [filter, setFilter] = useState<'active' | 'deactivated'>('active');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useMembers({ active: filter === 'active', search });

  return (
    <StackScreen
      footer={
        role === 'owner' &&
        !isReadOnly && (
          <Button
            icon={UserPlus}
            label="Invite someone"
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
      scroll={false}
      title="Crew"
      toolbar={
        <SegmentedControl
          label="Show"
          onChange={setFilter}
          options={FILTER_OPTIONS}
          value={filter}
        />
      }
    >
      <PagedList
        empty={
          search ? (
            <EmptyState
              icon={SearchX}
              message="Check the spelling, or try fewer letters."
              title="No one by that name"
            />
          ) : (
            <EmptyState
              icon={Users}
              message="People who leave appear here, and keep their hours and pay on record."
              title="No one is deactivated"
            />
          )
        }
        header={
          <>
            <TrialBanner />
            <SearchField
              label="Search by name"
              onChangeText={setSearchText}
              value={searchText}
            />
          </>
        }
        items={query.items}
        keyExtractor={({ id }) => id}
        query={query}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={() =>
              navigation.navigate('MemberDetail', { memberId: member.id })
            }
          />
        )}
        skeleton={<ListSkeleton count={7} />}
      />
    </StackScreen>
  );
}
