import { createContext, useContext } from 'react';

import { createFormatter, type Formatter } from '@/lib/formatting/formatter';

export const FormatterContext = createContext(createFormatter('en'));

/** Returns number and date formatting for the app's language and the device's region. */
export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
