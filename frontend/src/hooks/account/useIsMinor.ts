import { isMinor, MINUTE_MS } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import { useNow } from '../useNow';

export function useIsMinor(): boolean {
  return isMinor(useAccess(), useNow(10 * MINUTE_MS));
}
