import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import {
  Avatar,
  BottomSheet,
  Button,
  EmptyState,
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
  const query = useSwapCandidates(proposal.id);
  const update = useUpdateProposal(proposal.id);

  function swapMember(memberId: string): void {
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
        booking.clientName,
        formatDate(booking.startsAt, booking.timezone),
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
              leading={<Avatar name={candidate.displayName} />}
              subtitle={candidate.reason}
              title={candidate.displayName}
              trailing={
                <Button
                  accessibilityLabel={`Choose ${candidate.displayName}`}
                  busy={
                    update.isPending &&
                    update.variables.memberId === candidate.memberId
                  }
                  disabled={update.isPending}
                  label="Choose"
                  onPress={() => swapMember(candidate.memberId)}
                  size="compact"
                  variant="secondary"
                />
              }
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
