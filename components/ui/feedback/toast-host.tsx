import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { ROW_GAP } from '@/constants/layout';
import { SHADOWS } from '@/constants/theme';
import { ParentModalIdContext, useModalStack } from '@/hooks/ui/sheets/use-modal-stack';
import { getVisibleModalIds } from '@/stores/modal-stack-store';
import { dismissToast, useToastStore, type Toast } from '@/stores/toast-store';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Clears the tab bar with a floating button above it. */
const BOTTOM_OFFSET = 148;

const ICONS = { success: 'check-circle', danger: 'error', info: 'info' } as const;

function ToastMessage({ toast, isInSheet }: { toast: Toast; isInSheet: boolean }) {
  const { message, tone = 'success', onUndo, onOpen } = toast;
  const onAction = onUndo ?? onOpen;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const position =
    isInSheet || isKeyboardVisible ? { top: insets.top + ROW_GAP } : { bottom: insets.bottom + BOTTOM_OFFSET };

  function handleAction() {
    dismissToast();
    onAction?.();
  }

  return (
    <Animated.View entering={FadeIn.duration(160)} style={[styles.container, position]}>
      <View
        style={[SHADOWS.floating, !onAction && styles.inert]}
        className="min-h-12 max-w-[480px] shrink flex-row items-center gap-2.5 rounded-card bg-toast px-4"
      >
        <Icon name={ICONS[tone]} size={20} tone={tone === 'danger' ? 'on-dark-accent' : 'white'} />
        <Text role={tone === 'danger' ? 'alert' : 'status'} variant="label" tone="white" className="shrink py-3">
          {message}
        </Text>
        {onAction && (
          <Pressable onPress={handleAction} className="-mr-2 min-h-11 justify-center px-2">
            <Text variant="label" className="font-semibold text-on-dark-accent">
              {t(onUndo ? 'actions.undo' : 'actions.open')}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

/** Shows the toast of `showToast`. The app root and every sheet have a host, and the topmost one is active. */
export function ToastHost() {
  const parentId = useContext(ParentModalIdContext);
  const toast = useToastStore((state) => state.toast);
  const isTopmostHost = useModalStack((state) => (getVisibleModalIds(state.requests).at(-1) ?? null) === parentId);

  // The root host owns the timer, so that opening or closing a sheet neither restarts it nor repeats the announcement.
  useEffect(() => {
    if (!toast || parentId !== null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.onUndo || toast.onOpen || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, parentId]);

  if (!toast || !isTopmostHost) return null;
  return (
    <FontScaleLimit>
      <ToastMessage toast={toast} isInSheet={parentId !== null} />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
});
