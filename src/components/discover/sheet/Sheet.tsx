import BottomSheet from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SheetStop } from '@/domain/map/session';
import { usePalette } from '@/hooks/use-palette';
import { whenMeasured } from '../../ui/when-measured';
import { CONTROLS_STRIP, HALF_OPEN_BODY, type SheetLayout } from './sheet-layout';
import { SheetFrame } from './SheetFrame';

export const STOPS: Record<SheetStop, number> = { peek: 0, half: 1, full: 2 };
const GRIP_HEIGHT = 16;
const STATUS_HEIGHT = 44;
const SHORT_SCREEN = 700;
const USUAL_PEEK = 104;
// By the clock. The library's spring goes by frames, and crawls while the map is busy drawing.
const SLIDE = { duration: 250 };
const DRAG_STARTS_AT: [number, number] = [-6, 6];

export interface SheetHandle {
  snapToIndex: (stop: number) => void;
  /** Goes to half height if it only peeks. */
  openUp: () => void;
}

// The library remounts its handle whenever the component changes, so the content comes by context.
const HandleContent = createContext<ReactNode>(null);
const Handle = (): ReactNode => useContext(HandleContent);

/** What the map screen gives each of its two sheets. */
export interface OverMapProps {
  layout: SheetLayout;
  locate: () => void;
  onCover: (height: number) => void;
}

interface SheetProps {
  name: string;
  layout: SheetLayout;
  opensAt: number;
  /** What the sheet peeks with, and is dragged by beside its grip. */
  head: ReactNode;
  /** A line above the head. On a short screen it gives its room to the rows once the sheet is raised. */
  status?: ReactNode;
  /** Floats over the map, and rides on the sheet's top edge. */
  above: ReactNode;
  /** Told how much of the map the sheet covers, at each stop. */
  onCover?: (height: number) => void;
  ref?: Ref<SheetHandle>;
  /** Given how much of the sheet is below the screen's edge. */
  children: (outOfSight: number) => ReactNode;
}

/** A sheet with three stops. */
export function Sheet(props: SheetProps): ReactNode {
  const { name, layout, opensAt, head, status, above, onCover, ref, children } = props;
  const { ground } = usePalette();
  const sheet = useRef<BottomSheet>(null);
  const [stop, setStop] = useState(opensAt);
  const [peek, setPeek] = useState(USUAL_PEEK);
  const snapTo = (next: number): void => sheet.current?.snapToIndex(next);
  useImperativeHandle(ref, () => ({
    snapToIndex: snapTo,
    openUp: () => snapTo(Math.max(stop, STOPS.half)),
  }));
  const snapPoints = useMemo(() => {
    const half = Math.min(Math.max(layout.half, peek + HALF_OPEN_BODY), layout.full - 1);
    return [Math.min(peek, half - 1), half, layout.full];
  }, [peek, layout]);

  const covered = snapPoints[stop]!;
  useEffect(() => onCover?.(covered), [onCover, covered]);

  const top = useSharedValue(layout.height);
  // By its position: the library's own index goes stale when a drag ends exactly on a stop.
  useAnimatedReaction(
    () => {
      const gaps = snapPoints.map((height) => Math.abs(layout.height - top.get() - height));
      return gaps.indexOf(Math.min(...gaps));
    },
    (nearest, last) => {
      // It begins below the screen, on its way to the stop that it opens at.
      if (last !== null && nearest !== last) scheduleOnRN(setStop, nearest);
    },
  );
  const riding = useAnimatedStyle(() => ({
    transform: [{ translateY: top.get() - CONTROLS_STRIP }],
  }));

  const hidesStatus = !!status && stop !== STOPS.peek && layout.height < SHORT_SCREEN;
  // The stops must not move while the sheet slides between them.
  const hidden = hidesStatus ? STATUS_HEIGHT : 0;
  const handle = (
    <View onLayout={whenMeasured(({ height }) => setPeek(height + hidden))}>
      {/* A button too, since a screen reader cannot drag. */}
      <Pressable
        role="button"
        aria-label={`${stop === STOPS.full ? 'Collapse' : 'Expand'} ${name}`}
        hitSlop={{ top: 28 }}
        onPress={() => snapTo((stop + 1) % snapPoints.length)}
        style={{ height: GRIP_HEIGHT }}
        className="items-center justify-center active:opacity-60"
      >
        <View className="h-1 w-10 rounded-full bg-edge" />
      </Pressable>
      {!hidesStatus && status}
      {head}
    </View>
  );

  return (
    <HandleContent value={handle}>
      <Animated.View
        pointerEvents="box-none"
        style={[{ position: 'absolute', top: 0, left: 16, right: 16 }, riding]}
      >
        {above}
      </Animated.View>
      <SheetFrame onReachBelow={() => snapTo(Math.min(stop + 1, STOPS.full))}>
        <BottomSheet
          ref={sheet}
          index={opensAt}
          snapPoints={snapPoints}
          animatedPosition={top}
          animationConfigs={SLIDE}
          enableDynamicSizing={false}
          enableOverDrag={false}
          // The content then scrolls at any height, with the map still in sight.
          enableContentPanningGesture={false}
          // Lets a tap on the head's buttons through.
          activeOffsetY={DRAG_STARTS_AT}
          animateOnMount={opensAt !== STOPS.peek}
          // By default the sheet is one accessible element, which hides its rows from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={Handle}
          backgroundComponent={null}
          style={{
            backgroundColor: ground,
            borderTopLeftRadius: 20,
            borderTopRightRadius: 20,
            boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.2)',
          }}
        >
          {children(layout.full - covered)}
        </BottomSheet>
      </SheetFrame>
    </HandleContent>
  );
}
