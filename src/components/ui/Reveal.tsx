import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView, type ViewProps } from 'react-native';

const ScrollToView = createContext<(view: View) => void>(() => undefined);

/** The content of a scroll view, in which a `Reveal` can bring itself into sight. */
export function ScrollContent({
  of: scroll,
  children,
  ...view
}: ViewProps & { of: RefObject<Pick<ScrollView, 'scrollTo'> | null> }): ReactNode {
  const content = useRef<View>(null);
  const scrollToView = useCallback(
    (wanted: View) =>
      wanted.measureLayout(content.current!, (_, y) =>
        scroll.current?.scrollTo({ y: Math.max(0, y - 8) }),
      ),
    [scroll],
  );
  return (
    <View ref={content} collapsable={false} {...view}>
      <ScrollToView value={scrollToView}>{children}</ScrollToView>
    </View>
  );
}

/** Comes into view each time `on` takes a new value that is not falsy. */
export function Reveal({ on, children }: { on: unknown; children: ReactNode }): ReactNode {
  const scrollToView = use(ScrollToView);
  const view = useRef<View>(null);
  useEffect(() => {
    if (on) scrollToView(view.current!);
  }, [on, scrollToView]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
