import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { PEN_OPTIONS, type SignaturePadProps } from '@/components/attachments/signature-pad-props';

/** Removes the library's own frame and buttons. */
const CANVAS_STYLESHEET = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, onStrokeEnd, onEmpty, onCapture }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);

  useImperativeHandle(ref, () => ({
    captureImage: () => canvasRef.current?.readSignature(),
    clearStrokes: () => canvasRef.current?.clearSignature(),
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      trimWhitespace
      webStyle={CANVAS_STYLESHEET}
      onEnd={onStrokeEnd}
      onEmpty={onEmpty}
      onOK={onCapture}
      {...PEN_OPTIONS}
    />
  );
}
