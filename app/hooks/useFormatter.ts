import { useAppSelector } from '@app/redux/hooks';
import { selectFormatter } from '@app/redux/selectors';
import type { Formatter } from '@data/formatter';

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
