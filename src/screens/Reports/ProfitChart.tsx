import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { createThemedStyles, radius, spacing } from '@/assets/theme';
import { AppText, Column, Row } from '@/components';
import type { Schema } from '@/data';
import {
  formatCount,
  formatMoney,
  joinDetails,
  type CurrencyFormat,
} from '@/utils';

import {
  buildBuckets,
  chooseBucketUnit,
  formatBucketTitle,
  type Bucket,
  type BucketUnit,
} from './chartModel';
import { CHART_HEIGHT, ChartPlot, getPlotLeft } from './ChartPlot';
import { formatAmounts, formatResult } from './reportFormat';

type Props = {
  currencyFormat: CurrencyFormat;
  dailyTotals: readonly Schema<'DailyTotal'>[];
};

/** A touch, a drag or a screen reader's adjust gesture selects a bucket and shows its figures. */
export function ProfitChart({
  currencyFormat,
  dailyTotals,
}: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<null | number>(null);
  const unit = chooseBucketUnit(dailyTotals.length);
  const buckets = useMemo(
    () => buildBuckets(dailyTotals, unit),
    [dailyTotals, unit],
  );
  const selectedBucket =
    selectedIndex === null ? undefined : buckets[selectedIndex];
  const lossCount = buckets.filter((bucket) => bucket.profitMinor < 0).length;

  function selectIndex(index: number): void {
    setSelectedIndex(Math.max(0, Math.min(buckets.length - 1, index)));
  }

  function selectPosition({ x }: { x: number }): void {
    const plotLeft = getPlotLeft(buckets, currencyFormat);
    selectIndex(
      Math.floor(((x - plotLeft) / (width - plotLeft)) * buckets.length),
    );
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-8, 8],
      failOffsetY: [-8, 8],
      onUpdate: selectPosition,
      runOnJS: true,
    }),
    useTapGesture({ onActivate: selectPosition, runOnJS: true }),
  );

  return (
    <Column gap="sm">
      <GestureDetector gesture={gesture}>
        <View
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          accessible
          aria-label={describeChart(buckets, unit, lossCount, currencyFormat)}
          aria-valuemax={buckets.length}
          aria-valuemin={0}
          aria-valuenow={(selectedIndex ?? -1) + 1}
          aria-valuetext={
            selectedBucket
              ? describeBucket(selectedBucket, unit, currencyFormat)
              : `No ${unit} selected`
          }
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(
              (selectedIndex ?? -1) +
                (nativeEvent.actionName === 'increment' ? 1 : -1),
            )
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          role="slider"
          style={styles.plot}
        >
          {width > 0 && (
            <ChartPlot
              buckets={buckets}
              currencyFormat={currencyFormat}
              selectedIndex={selectedIndex}
              unit={unit}
              width={width}
            />
          )}
        </View>
      </GestureDetector>
      <View style={styles.readout}>
        {selectedBucket ? (
          <>
            <Row gap="xs" justify="space-between" wrap>
              <AppText variant="captionStrong">
                {formatBucketTitle(selectedBucket, unit)}
              </AppText>
              <AppText
                tabular
                tone={selectedBucket.profitMinor < 0 ? 'negative' : 'default'}
                variant="captionStrong"
              >
                {formatResult(selectedBucket.profitMinor, currencyFormat)}
              </AppText>
            </Row>
            <AppText tone="muted" variant="caption">
              {formatAmounts(selectedBucket, currencyFormat)}
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="captionStrong">
              {joinDetails(
                `By ${unit}`,
                lossCount > 0 && 'Losses go below the line',
              )}
            </AppText>
            <AppText tone="muted" variant="caption">
              Touch a {unit} to see its figures.
            </AppText>
          </>
        )}
      </View>
    </Column>
  );
}

function describeChart(
  buckets: readonly Bucket[],
  unit: BucketUnit,
  lossCount: number,
  currencyFormat: CurrencyFormat,
): string {
  const highestProfit = Math.max(
    ...buckets.map((bucket) => bucket.profitMinor),
  );
  const bestBucket = buckets.find(
    (bucket) => bucket.profitMinor === highestProfit,
  );
  const sentences = [
    `Chart of revenue and labor by ${unit}, over ${formatCount(buckets.length, unit)}.`,
  ];
  if (bestBucket && highestProfit > 0) {
    sentences.push(
      `Highest profit: ${formatBucketTitle(bestBucket, unit)}, ${formatMoney(highestProfit, currencyFormat)}.`,
    );
  }
  if (lossCount > 0) {
    sentences.push(`${formatCount(lossCount, unit)} with a loss.`);
  }
  return sentences.join(' ');
}

function describeBucket(
  bucket: Bucket,
  unit: BucketUnit,
  currencyFormat: CurrencyFormat,
): string {
  return [
    formatBucketTitle(bucket, unit),
    formatResult(bucket.profitMinor, currencyFormat),
    formatAmounts(bucket, currencyFormat),
  ].join('. ');
}

const useStyles = createThemedStyles((colors) => ({
  plot: { height: CHART_HEIGHT },
  readout: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
