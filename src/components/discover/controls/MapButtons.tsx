import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Position } from '@/hooks/discover/use-position';
import { usePalette } from '@/hooks/use-palette';
import { moveCamera, takeMap } from '@/store/viewport';
import { Touchable } from '../../ui/Button';
import { Icon } from '../../ui/Icon';

const ROUND = 'items-center justify-center rounded-full border border-edge bg-card shadow-md';

export function MapButtons({
  bearing,
  position,
}: {
  bearing: number;
  position: Position;
}): ReactNode {
  const { danger, edge } = usePalette();
  const faceNorth = (): void => {
    takeMap();
    moveCamera({ bearing: 0 });
  };
  return (
    <View className="gap-2">
      <Touchable name="Face north" className={ROUND} onPress={faceNorth}>
        <Svg width={24} height={24} style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
          <Path d="M12 1L17 12H7Z" fill={danger} />
          <Path d="M12 23L17 12H7Z" fill={edge} />
        </Svg>
      </Touchable>
      <Touchable name="Locate me" className={ROUND} onPress={() => position.locate()}>
        <Icon name="crosshair" tone={position.fix && !position.isOld ? 'position' : 'ink'} />
      </Touchable>
    </View>
  );
}
