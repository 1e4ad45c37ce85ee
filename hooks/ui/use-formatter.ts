import { createContext, useContext } from 'react';

import { createFormatter, type Formatter } from '@/lib/formatting/formatter';

export const FormatterContext = createContext(createFormatter('en'));

/** The one on the device's keypad. `useLocales` would query the device once for each input of a form. */
export const DecimalSeparatorContext = createContext('.');

/** Returns number and date formatting for the app's language and the device's region. */
export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
