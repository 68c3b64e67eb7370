import { createContext, use } from 'react';

import type { Formatter } from '@data/formatter';

// A context, because a store subscription in every row would run on every tick.
export const FormatterContext = createContext<Formatter | undefined>(undefined);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires an enclosing FormatterContext');
  }
  return formatter;
}
