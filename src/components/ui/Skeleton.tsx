import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Motion, type Movement } from './Motion';
import { Panel } from './Panel';

// It starts unseen, so that a quick read does not flash.
const BREATHING: Movement = {
  animationName: [{ from: { opacity: 1 }, to: { opacity: 0.5 } }, { '0%, 50%': { opacity: 0 } }],
  animationDuration: [800, 300],
  animationIterationCount: ['infinite', 1],
  animationDirection: ['alternate', 'normal'],
};

const lines = (
  <View className="grow gap-2.5 py-1">
    <View className="h-3.5 w-3/5 rounded-full bg-quiet" />
    <View className="h-3 w-2/5 rounded-full bg-quiet" />
  </View>
);

const rows = (
  <View className="gap-2">
    {[1, 2, 3].map((row) => (
      <Panel key={row} className="flex-row items-center !px-3 !py-2">
        <View className="h-11 w-11 rounded-full bg-quiet" />
        {lines}
      </Panel>
    ))}
  </View>
);

const page = (
  <View className="gap-4 px-4">
    <Panel>{lines}</Panel>
    {rows}
  </View>
);

const SHAPES = { lines, rows, page };

export type SkeletonShape = keyof typeof SHAPES;

/** The outline of what is loading: lines within a card, a list's rows, or a whole page. */
export const Skeleton = ({ shape = 'lines' }: { shape?: SkeletonShape }): ReactNode => (
  <View accessible role="progressbar" aria-label="Loading">
    <Motion animation={BREATHING}>{SHAPES[shape]}</Motion>
  </View>
);
