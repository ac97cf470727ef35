import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { PeakState } from '@/domain/peaks/peaks';
import { PLACE_WORDS } from '@/domain/places/places';
import { usePalette, useScheme } from '@/hooks/use-palette';
import {
  BASE_PATH_DASHES,
  groundColours,
  VEIL_BORDER,
  VEIL_OPACITY,
  WAYMARK_OPACITY,
} from '@/theme/ground';
import { markerShapes, placeShapes } from '@/theme/marker-shapes';
import { trailLines } from '@/theme/trail-lines';
import { PlaceMark } from './marks';
import { StyledText } from '../ui/StyledText';

const LINE_WORDS: Record<keyof typeof trailLines.light, string> = {
  T1: 'Easy hike (T1)',
  T2: 'Mountain hike (T2)',
  T3: 'Demanding mountain hike (T3)',
  alpine: 'Alpine route (T4 to T6), climb, via ferrata or glacier',
  unknown: 'Difficulty unknown: it may be hard',
  track: 'Track or small road',
  bikeRun: 'One-way bike run',
  closed: 'Closed to walkers',
};

const PEAK_WORDS: Record<PeakState, string> = {
  other: 'Peak',
  favourite: 'Favourite',
  climbed: 'Climbed',
  both: 'Climbed favourite',
};

const keysOf = <T extends object>(table: T): (keyof T)[] => Object.keys(table) as (keyof T)[];

/** A scrap of the map's ground, for a line or an area to be shown on. */
function Scrap({ children }: { children: ReactNode }): ReactNode {
  const { heights } = groundColours[useScheme()];
  return (
    <View aria-hidden>
      <Svg width={48} height={24}>
        <Rect width={48} height={24} rx={6} fill={heights[2]![1]} />
        {children}
      </Svg>
    </View>
  );
}

function Stroke(props: {
  colour: string;
  width: number;
  dashes?: number[];
  opacity?: number;
  d?: string;
}): ReactNode {
  const { colour, width, dashes, opacity, d = 'M5 12H43' } = props;
  return (
    <Path
      d={d}
      stroke={colour}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dashes?.map((length) => length * width)}
    />
  );
}

function Marker({ state }: { state: PeakState }): ReactNode {
  const colours = usePalette();
  const { outline, fill, tick } = markerShapes[state];
  return (
    <View aria-hidden>
      <Svg width={26} height={26} viewBox="0 0 24 24">
        <Path d={outline} fill={colours[fill]} />
        {tick && <Path d={tick} fill="none" stroke={colours.onAction} strokeWidth={2} />}
      </Svg>
    </View>
  );
}

function Entry({
  words,
  isHalf,
  children,
}: {
  words: string;
  isHalf?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={`flex-row items-center gap-3 py-1 ${isHalf ? 'w-1/2' : 'w-full'}`}>
      {children}
      <StyledText as="small" className="flex-1">
        {words}
      </StyledText>
    </View>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1">
      <StyledText as="label" tone="muted" role="heading">
        {title}
      </StyledText>
      <View className="flex-row flex-wrap">{children}</View>
    </View>
  );
}

/** The key to the map's lines, markers and veil, drawn from the tables that the map is drawn from. */
export function MapKey(): ReactNode {
  const scheme = useScheme();
  const colours = usePalette();
  const ground = groundColours[scheme];
  return (
    <View className="gap-4">
      <Group title="Paths">
        {keysOf(LINE_WORDS).map((line) => {
          const { colour, dashes, width } = trailLines[scheme][line];
          return (
            <Entry key={line} words={LINE_WORDS[line]}>
              <Scrap>
                <Stroke colour={colour} width={width} dashes={dashes} />
              </Scrap>
            </Entry>
          );
        })}
        <Entry words="Named trail: a wider line">
          <Scrap>
            <Stroke colour={trailLines[scheme].T1.colour} width={3.2} />
          </Scrap>
        </Entry>
        <Entry words="Marked route: a band under the line">
          <Scrap>
            <Stroke colour={ground.waymark} width={10} opacity={WAYMARK_OPACITY} />
            <Stroke colour={trailLines[scheme].T1.colour} width={3.2} />
          </Scrap>
        </Entry>
        <Entry words="Path or track of the background map, with nothing known about it">
          <Scrap>
            <Stroke colour={colours.edge} width={1} dashes={BASE_PATH_DASHES} />
          </Scrap>
        </Entry>
      </Group>
      <Group title="Markers">
        {keysOf(PEAK_WORDS).map((state) => (
          <Entry key={state} words={PEAK_WORDS[state]} isHalf>
            <Marker state={state} />
          </Entry>
        ))}
        {keysOf(placeShapes).map((kind) => (
          <Entry key={kind} words={PLACE_WORDS[kind]} isHalf>
            <PlaceMark kind={kind} />
          </Entry>
        ))}
      </Group>
      <Group title="Ground">
        <Entry words="Veiled: not searched yet, so peaks and paths may be missing">
          <Scrap>
            <Rect width={48} height={24} rx={6} fill={ground.wood} />
            <Path
              d="M22 0H42Q48 0 48 6V18Q48 24 42 24H22Z"
              fill={ground.veil}
              fillOpacity={VEIL_OPACITY}
            />
            <Stroke d="M22 0V24" colour={colours.muted} {...VEIL_BORDER} />
            <Stroke d="M22 0V24" colour={colours.muted} width={1.2} />
          </Scrap>
        </Entry>
        <Entry words="You, within the disc. Grey when the position is old">
          <Scrap>
            <Circle cx={24} cy={12} r={11} fill={colours.position} fillOpacity={0.2} />
            <Circle
              cx={24}
              cy={12}
              r={5}
              fill={colours.position}
              stroke="#FFFFFF"
              strokeWidth={2}
            />
          </Scrap>
        </Entry>
      </Group>
    </View>
  );
}
