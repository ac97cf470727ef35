import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useShownToast } from '@/store/toast';
import { useDepth } from './depth';
import { Icon } from './Icon';
import { Motion, type Movement } from './Motion';
import { StyledText } from './StyledText';

const DROPPING: Movement = {
  animationName: { from: { transform: [{ translateY: -16 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
};

const readingTimeMs = (message: string): number => 2500 + 50 * message.length;

/** Shows the latest toast in the title row, clear of lists and buttons. Taps pass through it. */
export function ToastHost(): ReactNode {
  const { toast } = useShownToast();
  const top = useSafeAreaInsets().top + 8;
  const floating = useDepth('floating');
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, readingTimeMs(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-4 items-end"
      style={{ top }}
    >
      {toast && (
        <Motion key={toast.message} animation={DROPPING} style={{ maxWidth: '100%' }}>
          <View
            className="flex-row items-center gap-2.5 rounded-card bg-ink px-4 py-3"
            style={floating}
          >
            <Icon name="check-circle" tone="ground" size={18} />
            <StyledText as="label" tone="ground" className="shrink">
              {toast.message}
            </StyledText>
          </View>
        </Motion>
      )}
    </View>
  );
}
