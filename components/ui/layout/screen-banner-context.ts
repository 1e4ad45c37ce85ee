import { createContext, type ReactNode } from 'react';

/** An element that every Screen renders under its header. The element needs no margin and may render null. */
export const ScreenBannerContext = createContext<ReactNode>(null);
