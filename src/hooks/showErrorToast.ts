import { showToast } from '@/components';
import { getErrorMessage } from '@/data';

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'negative');
}
