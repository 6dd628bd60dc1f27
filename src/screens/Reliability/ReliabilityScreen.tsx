import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import {
  AppText,
  Card,
  Column,
  EmptyState,
  ListSkeleton,
  PagedList,
  SectionHeader,
  SkeletonBlock,
  SkeletonGroup,
  StackScreen,
} from '@/components';
import { useReliabilityRecord } from '@/hooks/timesheets';
import type { ScreenProps } from '@/navigation/types';
import { formatCount } from '@/utils';

import { ReliabilityShiftRow } from './ReliabilityShiftRow';
import { ScoreSummary } from './ScoreSummary';

export function ReliabilityScreen({
  route,
}: ScreenProps<'Reliability'>): ReactElement {
  const query = useReliabilityRecord(route.params.memberId);
  const record = query.data?.pages[0];
  const shiftCount = record
    ? record.onTimeCount + record.lateCount + record.noShowCount
    : 0;
  const hiddenCount = query.hasNextPage ? 0 : shiftCount - query.items.length;

  return (
    <StackScreen
      scroll={false}
      subtitle={record?.memberName}
      title="Reliability"
    >
      <PagedList
        empty={
          shiftCount === 0 ? (
            <EmptyState
              icon={History}
              message="The first finished shift starts the score."
              title="No shifts in the last 90 days"
            />
          ) : (
            <></>
          )
        }
        footer={
          hiddenCount > 0 && (
            <AppText align="center" tone="muted" variant="caption">
              {`The score includes ${formatCount(hiddenCount, 'shift')} at locations that you don’t manage.`}
            </AppText>
          )
        }
        header={
          record && (
            <>
              <ScoreSummary record={record} />
              {shiftCount > 0 && (
                <SectionHeader
                  detail={formatCount(shiftCount, 'shift')}
                  title="Last 90 days"
                />
              )}
            </>
          )
        }
        items={query.items}
        keyExtractor={(shift) => shift.shiftId}
        query={query}
        renderItem={(shift) => <ReliabilityShiftRow shift={shift} />}
        skeleton={
          <SkeletonGroup>
            <Card>
              <Column align="center">
                <SkeletonBlock height={160} width={160} />
                <SkeletonBlock width="70%" />
              </Column>
            </Card>
            <ListSkeleton count={4} leading="tile" />
          </SkeletonGroup>
        }
      />
    </StackScreen>
  );
}
