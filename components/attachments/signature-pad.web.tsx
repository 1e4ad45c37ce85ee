import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import CanvasSignaturePad from 'signature_pad';

import { PEN_OPTIONS, type SignaturePadProps } from '@/components/attachments/signature-pad-props';

/** Canvas pixels per CSS pixel. It is constant, so that a signature from a desktop monitor is sharp on a phone. */
const PIXEL_RATIO = 3;

/** Returns the range of canvas pixels along one axis that strokes through `coordinates` cover. */
function getInkRange(coordinates: number[], canvasLength: number): { start: number; length: number } {
  const margin = 2 * PEN_OPTIONS.maxWidth;
  const start = clamp((Math.min(...coordinates) - margin) * PIXEL_RATIO, 0, canvasLength);
  const end = clamp((Math.max(...coordinates) + margin) * PIXEL_RATIO, 0, canvasLength);
  return { start: Math.floor(start), length: Math.ceil(end - start) };
}

function exportCroppedImage(canvas: HTMLCanvasElement, pad: CanvasSignaturePad): string {
  const points = pad.toData().flatMap((stroke) => stroke.points);
  const xCoordinates = points.map((point) => point.x);
  const yCoordinates = points.map((point) => point.y);
  const columns = getInkRange(xCoordinates, canvas.width);
  const rows = getInkRange(yCoordinates, canvas.height);

  const croppedCanvas = document.createElement('canvas');
  croppedCanvas.width = columns.length;
  croppedCanvas.height = rows.length;
  croppedCanvas.getContext('2d')?.drawImage(canvas, -columns.start, -rows.start);
  return croppedCanvas.toDataURL('image/png');
}

export function SignaturePad({ ref, onStrokeEnd, onCapture }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<CanvasSignaturePad>(null);
  const reportStrokeEnd = useEffectEvent(onStrokeEnd);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new CanvasSignaturePad(canvas, PEN_OPTIONS);
    pad.addEventListener('endStroke', () => reportStrokeEnd());
    padRef.current = pad;

    const resizeObserver = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * PIXEL_RATIO;
      canvas.height = canvas.clientHeight * PIXEL_RATIO;
      canvas.getContext('2d')?.scale(PIXEL_RATIO, PIXEL_RATIO);
      pad.redraw();
    });
    resizeObserver.observe(canvas);

    return () => {
      resizeObserver.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    captureImage() {
      if (canvasRef.current && padRef.current) onCapture(exportCroppedImage(canvasRef.current, padRef.current));
    },
    clearStrokes: () => padRef.current?.clear(),
  }));

  return <canvas ref={canvasRef} className="absolute h-full w-full web:cursor-crosshair" />;
}
