import type { StatusTone } from '@/assets/theme';
import { formatNumber } from '@/utils';

/** Formats a score within a line of details: "95.6 reliability". */
export function formatReliability(score: null | number): string {
  return score === null
    ? 'No history yet'
    : `${formatNumber(score)} reliability`;
}

export function getReliabilityTone(score: null | number): StatusTone {
  if (score === null) {
    return 'muted';
  }
  if (score >= 90) {
    return 'positive';
  }
  return score >= 75 ? 'caution' : 'negative';
}
