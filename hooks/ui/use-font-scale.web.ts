import { create } from 'zustand';

const DEFAULT_ROOT_FONT_SIZE = 16;

function measureFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

const useFontScaleStore = create(measureFontScale);

// No event reports a change of the browser's font size, but it resizes an element that is 1rem wide.
const remElement = document.body.appendChild(document.createElement('div'));
remElement.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';
new ResizeObserver(() => useFontScaleStore.setState(measureFontScale())).observe(remElement);

/** Returns the browser's font size setting as a multiple of the default. react-native-web always reports 1. */
export function useFontScale(): number {
  return useFontScaleStore();
}
