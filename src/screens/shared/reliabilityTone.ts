import type { StatusTone } from '@/assets/theme';

export function getReliabilityTone(score: null | number): StatusTone {
  if (score === null) {
    return 'muted';
  }
  if (score >= 90) {
    return 'positive';
  }
  return score >= 75 ? 'caution' : 'negative';
}
