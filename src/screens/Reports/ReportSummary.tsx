import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { applyOpacity, useTheme } from '@/assets/theme';
import {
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
import { formatMoney, formatNumber } from '@/utils';

import { CHART_HEIGHT, SCHEDULED_LABOR_OPACITY } from './ChartPlot';
import { ProfitChart } from './ProfitChart';
import { hasAmounts } from './reportFormat';

type Props = { report: Schema<'Report'> };

export function ReportSummary({ report }: Props): ReactElement {
  const { colors } = useTheme();
  const membership = useMembership();
  const { laborMinor, profitMinor, revenueMinor, scheduledLaborMinor } = report;
  const expectedProfitMinor = profitMinor - scheduledLaborMinor;

  return (
    <Card>
      <HeroFigure
        chip={<MarginChip report={report} />}
        label="Profit"
        tone={profitMinor < 0 ? 'negative' : 'default'}
        value={formatMoney(profitMinor, membership)}
      />
      <Row>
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
        <Row>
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
      {hasAmounts(report) && (
        <ProfitChart
          currencyFormat={membership}
          dailyTotals={report.dailyTotals}
        />
      )}
    </Card>
  );
}

function MarginChip({
  report: { profitMinor, revenueMinor },
}: Props): null | ReactElement {
  if (profitMinor < 0) {
    return <StatusChip icon={TrendingDown} label="Loss" tone="negative" />;
  }
  if (revenueMinor === 0) {
    return null;
  }
  const percent = Math.round((100 * profitMinor) / revenueMinor);
  return (
    <StatusChip
      icon={TrendingUp}
      label={`${formatNumber(percent)}% margin`}
      tone="positive"
    />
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
