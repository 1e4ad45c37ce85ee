import { useContext, useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, type TextInput } from 'react-native';

import { ParentModalIdContext } from '@/hooks/ui/sheets/use-modal-stack';

/** Android shows no keyboard for an input that is focused before the window of its modal is. */
const MODAL_FOCUS_DELAY_MS = 300;

/** Returns the `ref` and `autoFocus` props of a TextInput that may be inside a sheet. */
export function useAutoFocus(ref: Ref<TextInput> | undefined, autoFocus = false) {
  const inputRef = useRef<TextInput>(null);
  const isInModal = useContext(ParentModalIdContext) !== null;
  const [isDelayed] = useState(autoFocus && isInModal && Platform.OS === 'android');
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  useEffect(() => {
    if (!isDelayed) return;
    const timerId = setTimeout(() => inputRef.current?.focus(), MODAL_FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [isDelayed]);

  return { ref: inputRef, autoFocus: autoFocus && !isDelayed };
}
