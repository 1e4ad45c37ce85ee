import { useId } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { SheetHeader } from '@/components/ui/sheets/sheet-header';
import { SheetModal } from '@/components/ui/sheets/sheet-modal';
import { SheetScrollView } from '@/components/ui/sheets/sheet-scroll-view';
import { useModalStack } from '@/hooks/ui/sheets/use-modal-stack';

export type MenuAction = {
  label: string;
  /** Called after the menu is dismissed, so it may navigate or present native UI such as the image picker. */
  onPress: () => void;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type MenuSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
};

export function MenuSheet({ isOpen, onClose, title, subtitle, actions }: MenuSheetProps) {
  const id = useId();
  const runAfterDismissal = useModalStack((state) => state.runAfterDismissal);
  const hasIconTiles = actions.every(({ description, isDestructive }) => description && !isDestructive);

  function selectAction(action: MenuAction) {
    runAfterDismissal(id, action.onPress);
    onClose();
  }

  return (
    <SheetModal
      id={id}
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      header={<SheetHeader title={title} subtitle={subtitle} />}
    >
      <SheetScrollView>
        <ListGroup className="pb-1">
          {actions.map((action, index) => (
            <ListRow
              key={index}
              title={action.label}
              subtitle={action.description}
              icon={hasIconTiles ? undefined : action.icon}
              leading={hasIconTiles && action.icon && <IconTile icon={action.icon} />}
              isDestructive={action.isDestructive}
              isDisabled={action.isDisabled}
              hasChevron={false}
              onPress={() => selectAction(action)}
              className="min-h-[52px]"
            />
          ))}
        </ListGroup>
      </SheetScrollView>
    </SheetModal>
  );
}
