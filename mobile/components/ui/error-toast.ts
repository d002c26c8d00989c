import { getErrorText } from '@/lib/api/error-text';

import { showToast } from './toast';

/** The `onError` of a mutation whose screen has no room for an error text. */
export function showErrorToast(error: Error): void {
  showToast(getErrorText(error));
}
