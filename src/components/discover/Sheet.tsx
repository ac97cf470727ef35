import BottomSheet from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import type { SheetLayout } from './sheet-layout';

export const STOPS = { peek: 0, half: 1, full: 2 };
export const HANDLE_HEIGHT = 24;

export interface SheetHandle {
  snapToIndex: (stop: number) => void;
  /** Goes to half height if it only peeks. */
  openUp: () => void;
}

const NextStop = createContext({ name: '', go: (): void => undefined });

/** Also a button, since a screen reader cannot drag. */
function Grip(): ReactNode {
  const { name, go } = useContext(NextStop);
  return (
    <Pressable
      role="button"
      aria-label={name}
      hitSlop={{ top: 20 }}
      onPress={go}
      style={{ height: HANDLE_HEIGHT }}
      className="items-center justify-center active:opacity-60"
    >
      <View className="h-1 w-10 rounded-full bg-edge" />
    </Pressable>
  );
}

interface SheetProps {
  name: string;
  layout: SheetLayout;
  peek: number;
  opensAt: number;
  ref?: Ref<SheetHandle>;
  children: ReactNode;
}

/** A sheet with three stops. */
export function Sheet({ name, layout, peek, opensAt, ref, children }: SheetProps): ReactNode {
  const { ground } = usePalette();
  const sheet = useRef<BottomSheet>(null);
  const [stop, setStop] = useState(opensAt);
  useImperativeHandle(ref, () => ({
    snapToIndex: (index) => sheet.current?.snapToIndex(index),
    openUp: () => sheet.current?.snapToIndex(Math.max(stop, STOPS.half)),
  }));
  const snapPoints = useMemo(
    () => [Math.min(peek, layout.half - 1), layout.half, layout.full],
    [peek, layout],
  );
  const next = useMemo(
    () => ({
      name: `${stop === STOPS.full ? 'Collapse' : 'Expand'} ${name}`,
      go: () => sheet.current?.snapToIndex((stop + 1) % snapPoints.length),
    }),
    [name, stop, snapPoints],
  );
  return (
    <NextStop value={next}>
      <BottomSheet
        ref={sheet}
        index={opensAt}
        snapPoints={snapPoints}
        onChange={setStop}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={opensAt !== STOPS.peek}
        // By default the sheet is one accessible element, which hides its rows from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Grip}
        backgroundComponent={null}
        style={{
          backgroundColor: ground,
          borderTopLeftRadius: 20,
          borderTopRightRadius: 20,
          boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.2)',
        }}
      >
        {children}
      </BottomSheet>
    </NextStop>
  );
}
