import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/assets/theme';
import {
  Avatar,
  BottomSheet,
  EmptyState,
  Icon,
  ListRow,
  ListSkeleton,
  PagedList,
} from '@/components';
import { useSwapCandidates, useUpdateProposal } from '@/hooks/staffing';
import { ErrorNotice } from '@/screens/shared';
import { formatDate, getFirstName, joinDetails } from '@/utils';

import type { ProposalItem } from './planItems';

type Props = { item: ProposalItem; onClose: () => void };

/** The eligible members in rank order. Choosing one also accepts the proposal. */
export function SwapSheet({ item, onClose }: Props): ReactElement {
  const { booking, displayName, proposal } = item;
  const { colors } = useTheme();
  const query = useSwapCandidates(proposal.id);
  const update = useUpdateProposal(proposal.id);

  function swapMember(memberId: string): void {
    if (update.isPending) {
      return;
    }
    update.mutate(
      { memberId, state: 'accepted' },
      { onError: () => void query.refetch(), onSuccess: onClose },
    );
  }

  return (
    <BottomSheet
      layout="list"
      onClose={onClose}
      subtitle={joinDetails(
        formatDate(booking.startsAt, booking.timezone),
        booking.clientName,
      )}
      title={`Swap ${getFirstName(displayName)}`}
      visible
    >
      <ErrorNotice error={update.error} />
      <View style={styles.list}>
        <PagedList
          empty={
            <EmptyState
              icon={UserX}
              message="Everyone else is unavailable or on another event."
              title="Nobody else is free"
              tone="caution"
            />
          }
          getSectionTitle={() => 'Free, best match first'}
          items={query.items}
          keyExtractor={(candidate) => candidate.memberId}
          query={query}
          renderItem={(candidate) => (
            <ListRow
              accessibilityLabel={`Choose ${candidate.displayName}. ${candidate.reason}`}
              control={
                update.isPending &&
                update.variables.memberId === candidate.memberId ? (
                  <ActivityIndicator
                    aria-label="Swapping"
                    color={colors.accent}
                  />
                ) : (
                  <Icon icon={ArrowLeftRight} tone="accent" />
                )
              }
              leading={<Avatar name={candidate.displayName} />}
              onPress={() => swapMember(candidate.memberId)}
              subtitle={candidate.reason}
              title={candidate.displayName}
            />
          )}
          skeleton={<ListSkeleton />}
        />
      </View>
    </BottomSheet>
  );
}

// The sheet and the list each have a horizontal inset.
const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.lg },
});
