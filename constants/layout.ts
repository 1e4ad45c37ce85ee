export const GUTTER = 16;
export const ROW_GAP = 8;
export const WIDE_LAYOUT_MIN_WIDTH = 900;

/** Bottom padding that lets the last row of a list scroll above the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** A tab's scene extends this far under the tab bar, so that its background fills the bar's rounded corners. */
export const TAB_BAR_OVERLAP = 28;
