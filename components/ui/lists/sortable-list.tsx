import { isEqual, omit } from 'es-toolkit';
import {
  createContext,
  memo,
  useContext,
  useDeferredValue,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewStyle } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps, type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { GUTTER, ROW_GAP } from '@/constants/layout';
import { useListDrag } from '@/hooks/ui/scrolling/use-list-drag';
import { triggerHaptic } from '@/lib/platform/haptics';
import { moveItem } from '@/lib/ui/move-item';

/** Exceeds the platforms' touch slop, so that scrolling and swiping back take precedence while no row is dragged. */
const IDLE_ACTIVATION_DISTANCE = 24;

/** No distance is negative, so this disables the library's autoscroll in favour of `useListDrag`. */
const AUTOSCROLL_THRESHOLD = -1;

const DRAGGED_ROW_STYLE = { opacity: 0.92, transform: [{ scale: 1.02 }] };

/** The default spring takes about a second to settle, and the list ignores the next drag until it has. */
const SPRING_CONFIG = { mass: 0.4, stiffness: 500, damping: 26, overshootClamping: true, energyThreshold: 1e-4 };

/**
 * The library expects row offsets that exclude scrolling. On the web, `measureLayout` subtracts the scroll position
 * of every `offsetParent`, so the scroll view must not be one.
 */
const SCROLL_VIEW_STYLE = Platform.select<ViewStyle>({ web: { position: 'static', transform: 'none' } });

/** On the web, the scroll view's gesture handler cancels a drag that starts quickly. The browser scrolls without it. */
const SCROLL_GESTURE_PROPS = Platform.select({ web: { enabled: false } });

/** A move is undefined at the corresponding end of the list. */
type RowMoves = { moveUp?: () => void; moveDown?: () => void };

export type SortableItemInfo<Item> = RowMoves & { item: Item; index: number; isDragging: boolean };
export type SortableListRef<Item> = FlatList<Item>;

const SortableRowContext = createContext<(RowMoves & { startDrag: () => void }) | null>(null);

type SortableListProps<Item> = Omit<
  DraggableFlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem' | 'onDragBegin' | 'onDragEnd' | 'onAnimValInit' | 'onViewableItemsChanged'
> & {
  ref?: Ref<SortableListRef<Item>>;
  items: Item[];
  getKey: (item: Item) => string;
  /** The row must contain a DragHandle. */
  renderItem: (info: SortableItemInfo<Item>) => ReactNode;
  onReorder: (items: Item[], move: { fromIndex: number; toIndex: number }) => void;
  rowGap?: number;
};

function DraggableList<Item>({
  ref,
  items,
  getKey,
  renderItem,
  onReorder,
  rowGap = ROW_GAP,
  style,
  containerStyle,
  contentContainerStyle,
  ...listProps
}: SortableListProps<Item>) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<SortableListRef<Item>>(null);
  const { isDragActive, setAnimatedValues, expandViewableRange, beginDrag, endDrag } = useListDrag(listRef);

  useImperativeHandle(ref, () => listRef.current!, []);

  function reorderItems(fromIndex: number, toIndex: number) {
    if (fromIndex !== toIndex) onReorder(moveItem(items, fromIndex, toIndex), { fromIndex, toIndex });
  }

  function renderRow({ item, getIndex, drag, isActive }: RenderItemParams<Item>) {
    const index = getIndex() ?? 0;
    const moveUp = index > 0 ? () => reorderItems(index, index - 1) : undefined;
    const moveDown = index < items.length - 1 ? () => reorderItems(index, index + 1) : undefined;

    return (
      <SortableRowContext value={{ startDrag: drag, moveUp, moveDown }}>
        <View style={[{ paddingBottom: rowGap }, isActive && DRAGGED_ROW_STYLE]}>
          {renderItem({ item, index, isDragging: isActive, moveUp, moveDown })}
        </View>
      </SortableRowContext>
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      activationDistance={isDragActive ? 1 : IDLE_ACTIVATION_DISTANCE}
      autoscrollThreshold={AUTOSCROLL_THRESHOLD}
      animationConfig={SPRING_CONFIG}
      style={[SCROLL_VIEW_STYLE, style]}
      keyboardShouldPersistTaps="handled"
      onAnimValInit={setAnimatedValues}
      onViewableItemsChanged={expandViewableRange}
      onDragBegin={() => {
        beginDrag();
        triggerHaptic('impact');
      }}
      onPlaceholderIndexChange={() => triggerHaptic('selection')}
      onDragEnd={({ from, to }) => {
        endDrag(from !== to);
        reorderItems(from, to);
      }}
      containerStyle={[{ flexGrow: 1, flexShrink: 1, marginHorizontal: -GUTTER }, containerStyle]}
      contentContainerStyle={[
        { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: insets.bottom },
        contentContainerStyle,
      ]}
      {...SCROLL_GESTURE_PROPS}
      {...listProps}
    />
  );
}

const MemoizedList = memo(DraggableList) as typeof DraggableList;

type DeferralProps = {
  /** Renders changes other than a new order in the background, so that the rows do not delay typing in a sheet. */
  isDeferred?: boolean;
};

/** A scrolling list whose rows can be reordered, for the body of a Screen with `isScrollable={false}`. */
export function SortableList<Item>(props: SortableListProps<Item> & DeferralProps) {
  const deferredProps = useDeferredValue(props);
  const isSameOrder = isEqual(props.items.map(props.getKey), deferredProps.items.map(props.getKey));
  return <MemoizedList {...omit(props.isDeferred && isSameOrder ? deferredProps : props, ['isDeferred'])} />;
}

/**
 * Starts the drag of its SortableList row. Screen readers get move actions, and a keyboard gets the arrow keys.
 * `label` names the row. Render it beside the row's press target, not inside it.
 */
export function DragHandle({ label }: { label: string }) {
  const { t } = useTranslation();
  const row = useContext(SortableRowContext);
  if (!row) throw new Error(`DragHandle with label=${label} must be rendered inside a SortableList row.`);

  const moves = [
    { name: 'moveUp', label: t('actions.moveUp'), key: 'ArrowUp', applyMove: row.moveUp },
    { name: 'moveDown', label: t('actions.moveDown'), key: 'ArrowDown', applyMove: row.moveDown },
  ].filter((move) => move.applyMove);

  function handleKeyDown(event: KeyboardEvent) {
    const move = moves.find(({ key }) => key === event.key);
    if (!move) return;
    event.preventDefault();
    move.applyMove?.();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('field.reorder', { label })}
      accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
      onAccessibilityAction={(event) => moves.find(({ name }) => name === event.nativeEvent.actionName)?.applyMove?.()}
      onStartShouldSetResponder={() => true}
      onResponderGrant={row.startDrag}
      className="-mx-2 h-11 w-11 items-center justify-center rounded-field web:cursor-grab web:touch-none web:select-none"
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
    >
      <Icon name="drag-indicator" tone="muted" />
    </View>
  );
}
