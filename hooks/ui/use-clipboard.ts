import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast-store';

/** Returns a function that copies a text, and shows `successMessage` or the failure in a toast. */
export function useClipboard(successMessage: string): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    // A browser that refuses the write resolves to false.
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? { message: successMessage } : { tone: 'danger', message: t('states.copyFailed') });
  };
}
