import ChartBar from 'lucide-react-native/icons/chart-bar';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/assets/theme';
import {
  AppText,
  Button,
  Card,
  Column,
  NoticeBanner,
  ProgressBar,
  Row,
} from '@/components';
import type { Schema } from '@/data';
import { showErrorToast } from '@/hooks/showErrorToast';
import { useAcceptAllProposals } from '@/hooks/staffing';
import { formatCount, formatList, formatNumber } from '@/utils';

import { CrewHoursSheet } from './CrewHoursSheet';
import { computeTotals } from './planItems';

type Props = {
  disabled: boolean;
  isGenerating: boolean;
  plan: Schema<'StaffPlan'>;
};

export function PlanSummary({
  disabled,
  isGenerating,
  plan,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isHoursSheetOpen, setIsHoursSheetOpen] = useState(false);
  const acceptance = useAcceptAllProposals();
  const { filledSeatCount, seatCount, undecidedCount } = computeTotals(plan);
  const hasWorkLeft = filledSeatCount < seatCount || plan.proposals.length > 0;
  const namesWithoutAvailability = plan.members
    .filter(({ hasAvailability }) => !hasAvailability)
    .map(({ displayName }) => displayName);

  return (
    <>
      <Card>
        <Row>
          <Column aria-live="polite" fill gap="none">
            <AppText tabular variant="title">
              {formatNumber(filledSeatCount)} of{' '}
              {formatCount(seatCount, 'seat')}
            </AppText>
            {hasWorkLeft && (
              <AppText tone="muted">
                {isGenerating
                  ? 'Finding the best crew…'
                  : 'Nothing is assigned until you approve.'}
              </AppText>
            )}
          </Column>
          {isGenerating && (
            <ActivityIndicator
              aria-label="Finding crew"
              color={colors.accent}
            />
          )}
        </Row>
        <ProgressBar
          label="Seats filled"
          progress={seatCount === 0 ? 1 : filledSeatCount / seatCount}
          tone="positive"
        />
        <Row gap="sm" wrap>
          <Button
            fill
            icon={ChartBar}
            label="Crew hours"
            onPress={() => setIsHoursSheetOpen(true)}
            size="compact"
            variant="secondary"
          />
          {undecidedCount > 0 && (
            <Button
              busy={acceptance.isPending}
              disabled={disabled}
              fill
              icon={CheckCheck}
              label="Accept all"
              onPress={() =>
                acceptance.mutateAsync(plan.month).catch(showErrorToast)
              }
              size="compact"
              variant="secondary"
            />
          )}
        </Row>
      </Card>
      {hasWorkLeft && namesWithoutAvailability.length > 0 && (
        <NoticeBanner
          message={`Not suggested, because no availability is set: ${formatList(namesWithoutAvailability)}.`}
        />
      )}
      {isHoursSheetOpen && (
        <CrewHoursSheet
          onClose={() => setIsHoursSheetOpen(false)}
          plan={plan}
        />
      )}
    </>
  );
}
