import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from '@/components/providers/language-provider';
import { ThemeProvider } from '@/components/providers/theme-provider';
import { ToastHost } from '@/components/ui/feedback/toast-host';
import { ConfirmationHost } from '@/components/ui/sheets/confirmation-host';
import { ModalStackContext } from '@/hooks/ui/sheets/use-modal-stack';
import { queryClient } from '@/lib/api/query-client';
import { createModalStackStore } from '@/stores/modal-stack-store';

/** The contexts that every screen needs, in the app and in tests. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [modalStackStore] = useState(createModalStackStore);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider>
              <ThemeProvider>
                <ModalStackContext value={modalStackStore}>
                  {children}
                  <ToastHost />
                  <ConfirmationHost />
                </ModalStackContext>
              </ThemeProvider>
            </LanguageProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
