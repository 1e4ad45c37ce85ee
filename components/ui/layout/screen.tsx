import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/divider';
import { BackLink, type BackLinkProps } from '@/components/ui/layout/back-link';
import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/components/ui/layout/keyboard-views';
import { ScreenHeader } from '@/components/ui/layout/screen-header';
import { ScreenTitle, type ScreenTitleProps } from '@/components/ui/layout/screen-title';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, TAB_BAR_OVERLAP } from '@/constants/layout';
import { useRefreshControl } from '@/hooks/ui/scrolling/use-refresh-control';
import { ScrollToViewContext, useScrollContainer } from '@/hooks/ui/scrolling/use-scroll-container';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { mergeClassNames } from '@/lib/ui/class-names';

const MAX_WIDTH_CLASS_NAMES = { narrow: 'max-w-[480px]', regular: 'max-w-[760px]', wide: 'max-w-[1144px]' };

/** Space between the caret and the keyboard, enough for the rest of the field and its error message. */
const FOCUSED_FIELD_MARGIN = 48;

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

export type ScreenProps = ScreenTitleProps & {
  /** Laid out in a column with a gutter of 16 and a gap of 12. */
  children?: ReactNode;
  /** Adds a back link to the header. Without `back` and `headerLeading`, the header holds the title. */
  back?: BackLinkProps;
  /** Rendered at the start of the header instead of a back link. */
  headerLeading?: ReactNode;
  /** Rendered in the middle of the header, where only the wide layout has room. */
  headerCenter?: ReactNode;
  /** Rendered at the end of the header. */
  actions?: ReactNode;
  /** Docked at the bottom and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Pass false when `children` contains a VirtualList or a SortableList. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollRef>;
  /** Enables pull to refresh on a scrollable screen. It spins until the returned promise settles. */
  onRefresh?: () => unknown;
  maxWidth?: keyof typeof MAX_WIDTH_CLASS_NAMES;
};

export function Screen({
  children,
  back,
  headerLeading,
  headerCenter,
  actions,
  footer,
  floatingButton,
  isScrollable = true,
  scrollRef,
  onRefresh,
  maxWidth = 'regular',
  ...titleProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isWideLayout;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScreenScrollRef>(null);
  const bodyRef = useRef<View>(null);
  const scrollToView = useScrollContainer(scrollViewRef, bodyRef);
  useImperativeHandle(scrollRef, () => scrollViewRef.current as ScreenScrollRef);

  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bodyBottomInset = footer ? 0 : bottomInset;
  const columnClassName = mergeClassNames('w-full self-center px-4', MAX_WIDTH_CLASS_NAMES[maxWidth]);
  const leading = back ? <BackLink {...back} /> : headerLeading;
  const title = <ScreenTitle {...titleProps} />;

  const body = (
    <View
      ref={bodyRef}
      collapsable={false}
      className={mergeClassNames(columnClassName, 'gap-3 pt-0.5', isScrollable ? 'grow' : 'flex-1')}
    >
      {leading ? title : null}
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </View>
  );

  return (
    <View
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isAboveTabBar ? TAB_BAR_OVERLAP : 0,
      }}
      className="flex-1 bg-background"
    >
      <ScreenHeader
        leading={leading ?? (titleProps.title ? <View className="flex-1">{title}</View> : null)}
        center={headerCenter}
        actions={actions}
        className={columnClassName}
      />
      <Divider className={mergeClassNames('-mt-px', !(isScrollable && isScrolled) && 'opacity-0')} />

      <View className="flex-1">
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight - bottomInset : 0)}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            contentContainerStyle={{
              flexGrow: 1,
              paddingBottom: bodyBottomInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE : GUTTER),
            }}
          >
            {body}
          </KeyboardAwareScrollView>
        ) : (
          body
        )}
        {floatingButton ? (
          <View
            style={{ bottom: bodyBottomInset }}
            className={mergeClassNames('absolute right-0', isWideLayout ? 'm-8' : 'm-4')}
          >
            {floatingButton}
          </View>
        ) : null}
      </View>

      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={{ paddingBottom: bottomInset }}
            className="border-t border-border/50 bg-card"
          >
            <View className={mergeClassNames(columnClassName, 'gap-2 py-3')}>
              <FontScaleLimit>{footer}</FontScaleLimit>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
