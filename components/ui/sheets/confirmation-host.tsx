import { useContext, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SheetHeader } from '@/components/ui/sheets/sheet-header';
import { SheetModal } from '@/components/ui/sheets/sheet-modal';
import { SheetScrollView } from '@/components/ui/sheets/sheet-scroll-view';
import { Text } from '@/components/ui/text';
import { ParentModalIdContext, useModalStack } from '@/hooks/ui/sheets/use-modal-stack';
import { clearConfirmation, useConfirmationStore } from '@/stores/confirmation-store';
import { getVisibleModalIds } from '@/stores/modal-stack-store';

/** Shows the request of `confirmAction`. The app root and every sheet have a host, and the topmost one is active. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const id = useId();
  const parentId = useContext(ParentModalIdContext);
  const request = useConfirmationStore((state) => state.request);
  const runAfterDismissal = useModalStack((state) => state.runAfterDismissal);
  const isTopmostHost = useModalStack((state) => {
    const otherModals = state.requests.filter((modal) => modal.id !== id);
    return (getVisibleModalIds(otherModals).at(-1) ?? null) === parentId;
  });

  function resolveRequest(isConfirmed: boolean) {
    // The caller may unmount the parent sheet or navigate, which iOS allows only after this modal is dismissed.
    runAfterDismissal(id, () => request?.resolve(isConfirmed));
    clearConfirmation();
  }

  return (
    <SheetModal
      id={id}
      isOpen={request !== null && isTopmostHost}
      onClose={() => resolveRequest(false)}
      label={request?.title}
      header={<SheetHeader title={request?.title} />}
    >
      {request && (
        <SheetScrollView>
          {request.message ? (
            <Text tone="muted" className="-mt-1">
              {request.message}
            </Text>
          ) : null}
          <View className="gap-2 py-1">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? t('actions.cancel')}
              variant="neutral"
              onPress={() => resolveRequest(false)}
            />
          </View>
        </SheetScrollView>
      )}
    </SheetModal>
  );
}
