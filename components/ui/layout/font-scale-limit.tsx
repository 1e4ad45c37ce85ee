import { createContext, type ReactNode } from 'react';

export const DEFAULT_MAX_FONT_SCALE = 2;

/** The largest multiple of its size to which the user's text size can scale a Text. */
export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

/** Limits the text size in a region that does not scroll, so that it leaves room for the content. */
export function FontScaleLimit({ maxFontScale = 1.5, children }: { maxFontScale?: number; children: ReactNode }) {
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
