import type { TFunction } from 'i18next';
import { formatHandle } from '../../i18n/textFormat';

/** `handle` is `null` for a deleted account. */
export function formatByline(t: TFunction, handle: string | null, age: string): string {
  return handle === null ? age : t('admin.byline', { handle: formatHandle(handle), age });
}
