import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { applyOpacity, useTheme } from '@/assets/theme';
import {
  AppText,
  Card,
  Column,
  HeroFigure,
  ListSkeleton,
  Row,
  SkeletonBlock,
  Stat,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { formatMoney, formatNumber, getToday } from '@/utils';

import { CHART_HEIGHT, SCHEDULED_LABOR_OPACITY } from './ChartPlot';
import { ProfitChart } from './ProfitChart';
import { hasAmounts } from './reportFormat';

type Props = { report: Schema<'Report'> };

export function ReportSummary({ report }: Props): ReactElement {
  const { colors } = useTheme();
  const membership = useMembership();
  const { laborMinor, profitMinor, revenueMinor, scheduledLaborMinor } = report;
  const expectedProfitMinor = profitMinor - scheduledLaborMinor;
  const today = getToday(membership.timezone);
  const hasUpcomingRevenue = report.dailyTotals.some(
    (day) => day.date > today && day.revenueMinor > 0,
  );

  return (
    <Card>
      <HeroFigure
        chip={<MarginChip report={report} />}
        label="Profit"
        tone={profitMinor < 0 ? 'negative' : 'default'}
        value={formatMoney(profitMinor, membership)}
      />
      <Row wrap>
        <Stat
          label="Revenue"
          legendColor={colors.chartPrimary}
          value={formatMoney(revenueMinor, membership)}
        />
        <Stat
          label="Labor"
          legendColor={colors.chartSecondary}
          value={formatMoney(laborMinor, membership)}
        />
      </Row>
      {scheduledLaborMinor > 0 && (
        <Row wrap>
          <Stat
            label="Expected profit"
            tone={expectedProfitMinor < 0 ? 'negative' : 'default'}
            value={formatMoney(expectedProfitMinor, membership)}
          />
          <Stat
            label="Scheduled labor"
            legendColor={applyOpacity(
              colors.chartSecondary,
              SCHEDULED_LABOR_OPACITY,
            )}
            value={formatMoney(scheduledLaborMinor, membership)}
          />
        </Row>
      )}
      {hasUpcomingRevenue && (
        <AppText tone="muted" variant="caption">
          Includes upcoming bookings. Those without crew yet have no labor.
        </AppText>
      )}
      {hasAmounts(report) && (
        <ProfitChart
          currencyFormat={membership}
          dailyTotals={report.dailyTotals}
        />
      )}
    </Card>
  );
}

/** The margin counts scheduled labor, so that work that is still ahead does not inflate it. */
function MarginChip({ report }: Props): null | ReactElement {
  const { profitMinor, revenueMinor, scheduledLaborMinor } = report;
  const expectedProfitMinor = profitMinor - scheduledLaborMinor;
  const isExpected = scheduledLaborMinor > 0;
  if (expectedProfitMinor < 0) {
    return (
      <StatusChip
        icon={TrendingDown}
        label={isExpected ? 'Loss expected' : 'Loss'}
        tone="negative"
      />
    );
  }
  if (revenueMinor === 0) {
    return null;
  }
  const margin = `${formatNumber(Math.round((100 * expectedProfitMinor) / revenueMinor))}% margin`;
  return isExpected ? (
    <StatusChip label={`${margin} expected`} tone="accent" />
  ) : (
    <StatusChip icon={TrendingUp} label={margin} tone="positive" />
  );
}

export function ReportSkeleton(): ReactElement {
  return (
    <Column>
      <Card>
        <SkeletonBlock width="25%" />
        <SkeletonBlock height={44} shape="control" width="55%" />
        <Row>
          <SkeletonBlock height={36} shape="control" width="40%" />
          <SkeletonBlock height={36} shape="control" width="40%" />
        </Row>
        <SkeletonBlock height={CHART_HEIGHT} shape="control" />
      </Card>
      <ListSkeleton count={3} leading="none" />
    </Column>
  );
}
