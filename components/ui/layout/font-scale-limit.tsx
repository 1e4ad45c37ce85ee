import { createContext, type ReactNode } from 'react';

/** The largest multiple of its size to which the user's text size can scale a Text. */
export const MaxFontScaleContext = createContext(2);

/** Limits the text size in a region that does not scroll, so that it leaves room for the content. */
export function FontScaleLimit({ maxFontScale = 1.5, children }: { maxFontScale?: number; children: ReactNode }) {
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
