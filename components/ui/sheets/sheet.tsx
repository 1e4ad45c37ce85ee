import { useId, type ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { ConfirmationHost } from '@/components/ui/sheets/confirmation-host';
import { SheetHeader, type SheetHeaderProps } from '@/components/ui/sheets/sheet-header';
import { SheetModal } from '@/components/ui/sheets/sheet-modal';
import { SheetScrollView } from '@/components/ui/sheets/sheet-scroll-view';

export type SheetProps = SheetHeaderProps & {
  isOpen: boolean;
  /** Called on a downward drag, a backdrop press, Android's back button and Escape. */
  onClose: () => void;
  /** Mounted only while the sheet is shown. */
  children: ReactNode;
  /** Docked under the body and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` contains its own vertical list. */
  isScrollable?: boolean;
};

/**
 * A bottom sheet, or a dialog in the wide layout. A sheet rendered in the `children` of another stacks on top of it.
 * Any other sheet replaces the open one until it closes, which unmounts the `children` of the replaced sheet.
 */
export function Sheet({ isOpen, onClose, children, footer, isScrollable = true, ...headerProps }: SheetProps) {
  const id = useId();
  const footerView = footer ? (
    <View className="gap-2 px-4 pb-5 pt-1">
      <FontScaleLimit>{footer}</FontScaleLimit>
    </View>
  ) : null;

  return (
    <SheetModal
      id={id}
      isOpen={isOpen}
      onClose={onClose}
      label={headerProps.title}
      header={<SheetHeader {...headerProps} />}
    >
      {isScrollable ? (
        <SheetScrollView footer={footerView}>{children}</SheetScrollView>
      ) : (
        <>
          <View className="shrink gap-3 px-4 pb-4 pt-1">{children}</View>
          {footerView}
        </>
      )}
      <ConfirmationHost />
    </SheetModal>
  );
}
