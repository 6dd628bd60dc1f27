/* eslint-disable @typescript-eslint/no-deprecated -- react-native-svg deprecates x and y as transforms. On Rect and Text they are coordinates. */
import type { ReactElement } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { applyOpacity, fontFamily, useTheme } from '@/assets/theme';
import { formatCompactMoney, type CurrencyFormat } from '@/utils';

import {
  buildValueAxis,
  formatAxisLabel,
  type Bucket,
  type BucketUnit,
} from './chartModel';

export const CHART_HEIGHT = 184;
export const SCHEDULED_LABOR_OPACITY = 0.55;

const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
const FONT_SIZE = 11;
/** An upper estimate for Montserrat at FONT_SIZE, since SVG text cannot be measured before layout. */
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 6;
const MAX_BAR_WIDTH = 16;
const MIN_BAR_HEIGHT = 2;

type Props = {
  buckets: readonly Bucket[];
  currencyFormat: CurrencyFormat;
  selectedIndex: null | number;
  unit: BucketUnit;
  width: number;
};

/** Returns the width of the value labels, at which the first bucket starts. */
export function getPlotLeft(
  buckets: readonly Bucket[],
  currencyFormat: CurrencyFormat,
): number {
  const { ticks } = buildValueAxis(buckets, currencyFormat.currencyDigits);
  return getLabelWidth(
    ticks.map((tick) => formatCompactMoney(tick, currencyFormat)),
  );
}

function getLabelWidth(labels: string[]): number {
  return (
    Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH +
    LABEL_GAP
  );
}

/** Draws revenue beside labor for each bucket, and a loss below the zero line. */
export function ChartPlot({
  buckets,
  currencyFormat,
  selectedIndex,
  unit,
  width,
}: Props): ReactElement {
  const { colors } = useTheme();
  const axis = buildValueAxis(buckets, currencyFormat.currencyDigits);
  const plotLeft = getPlotLeft(buckets, currencyFormat);
  const slotWidth = (width - plotLeft) / buckets.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.38);
  const barGap = barWidth / 8;
  const labels = buckets.map((bucket) =>
    formatAxisLabel(bucket, unit, buckets.length),
  );
  const labelInterval = Math.ceil(getLabelWidth(labels) / slotWidth);
  const textProps = {
    fill: colors.foregroundMuted,
    fontFamily: fontFamily.medium,
    fontSize: FONT_SIZE,
  };

  function getY(amountMinor: number): number {
    return (
      PLOT_TOP +
      ((axis.max - amountMinor) / (axis.max - axis.min)) *
        (PLOT_BOTTOM - PLOT_TOP)
    );
  }

  function renderBar(
    x: number,
    amountMinor: number,
    fill: string,
  ): null | ReactElement {
    const zeroY = getY(0);
    const height = Math.max(
      MIN_BAR_HEIGHT,
      Math.abs(getY(amountMinor) - zeroY),
    );
    return amountMinor === 0 ? null : (
      <Rect
        fill={fill}
        height={height}
        rx={Math.min(3, barWidth / 4)}
        width={barWidth}
        x={x}
        y={amountMinor > 0 ? zeroY - height : zeroY}
      />
    );
  }

  return (
    <Svg height={CHART_HEIGHT} width={width}>
      {selectedIndex !== null && (
        <Rect
          fill={colors.surfaceRaised}
          height={PLOT_BOTTOM + 4}
          rx={4}
          width={slotWidth}
          x={plotLeft + selectedIndex * slotWidth}
          y={0}
        />
      )}
      {axis.ticks.map((tick) => (
        <G key={tick}>
          <Line
            stroke={tick === 0 ? colors.foregroundMuted : colors.outline}
            strokeWidth={tick === 0 ? 0.75 : 1}
            x1={plotLeft}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
          />
          <SvgText {...textProps} x={0} y={getY(tick) + FONT_SIZE / 3}>
            {formatCompactMoney(tick, currencyFormat)}
          </SvgText>
        </G>
      ))}
      {buckets.map((bucket, index) => {
        const centerX = plotLeft + (index + 0.5) * slotWidth;
        const label = labels[index] ?? '';
        const isLabelShown =
          index % labelInterval === 0 &&
          centerX + (label.length * CHARACTER_WIDTH) / 2 <= width;
        return (
          <G key={bucket.from}>
            {renderBar(
              centerX - barGap / 2 - barWidth,
              bucket.revenueMinor,
              colors.chartPrimary,
            )}
            {renderBar(
              centerX + barGap / 2,
              bucket.laborMinor + bucket.scheduledLaborMinor,
              applyOpacity(colors.chartSecondary, SCHEDULED_LABOR_OPACITY),
            )}
            {renderBar(
              centerX + barGap / 2,
              bucket.laborMinor,
              colors.chartSecondary,
            )}
            {renderBar(
              centerX + barGap / 2,
              Math.min(0, bucket.profitMinor),
              colors.negative,
            )}
            {isLabelShown && (
              <SvgText
                {...textProps}
                textAnchor="middle"
                x={centerX}
                y={CHART_HEIGHT - 4}
              >
                {label}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
