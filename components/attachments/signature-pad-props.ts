import type { Ref } from 'react';

import { COLORS } from '@/constants/theme';

/** A signature is dark ink on a white surface in both themes, so one stored image is legible everywhere. */
export const PEN_OPTIONS = { penColor: COLORS.light.foreground, minWidth: 1.2, maxWidth: 3, minDistance: 2 };

export type SignaturePadHandle = {
  /** Results in a call of `onCapture`. */
  captureImage: () => void;
  clearStrokes: () => void;
};

export type SignaturePadProps = {
  ref: Ref<SignaturePadHandle>;
  onStrokeEnd: () => void;
  /** Called instead of `onCapture` if the strokes are gone, as after iOS has reloaded a background web view. */
  onEmpty: () => void;
  /** Receives a data URL of a transparent PNG, cropped to the strokes. */
  onCapture: (dataUrl: string) => void;
};
