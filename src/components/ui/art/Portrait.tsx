import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { drawPortrait, PORTRAIT_SIZE } from './drawings';

const MIDDLE = PORTRAIT_SIZE / 2;
const SCALLOPS = 16;
const RIM = 62;
const MEDAL = `M${Array.from({ length: SCALLOPS + 1 }, (_, at) => {
  const turn = (2 * Math.PI * at) / SCALLOPS;
  return [Math.cos(turn), Math.sin(turn)].map((share) => Math.round(MIDDLE + 238 * share)).join();
}).join('A58 58 0 0 1 ')}Z`;

interface PortraitProps {
  seed: string;
  size: number;
  isMedal?: boolean;
}

/** The seed's own mountain in a disc, or struck as a medal. */
export const Portrait = memo(function Portrait({ seed, size, isMedal }: PortraitProps) {
  const { action, card, edge, quiet } = usePalette();
  const { body, shade } = drawPortrait(seed);
  const ink = isMedal ? action : edge;
  const margin = isMedal ? RIM : RIM / 3;
  const side = PORTRAIT_SIZE + 2 * margin;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-margin} ${-margin} ${side} ${side}`}>
        {isMedal && <Path d={MEDAL} fill={action} />}
        <Circle cx={MIDDLE} cy={MIDDLE} r={MIDDLE} fill={isMedal ? card : quiet} />
        <Path d={body} fill={ink} fillOpacity={0.55} />
        <Path d={shade} fill={ink} />
      </Svg>
    </View>
  );
});
