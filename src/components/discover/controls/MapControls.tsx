import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isFollowing, type Steering } from '@/domain/map/session';
import { usePalette } from '@/hooks/use-palette';
import { dispatch, useMapSession } from '@/store/map-session';
import { Icon } from '../../ui/Icon';
import { CONTROL_HEIGHT } from '../sheet/sheet-layout';
import { RoundButton } from './RoundButton';

const LOCATE_HINTS: Partial<Record<Steering, string>> = {
  position: 'The map follows you. Press to turn it the way that you face.',
  compass: 'The map turns the way that you face. Press to face north.',
};

/** The row that floats just above the sheet, where a thumb is and the far peaks are not. */
export function MapControls(props: { locate: () => void; children?: ReactNode }): ReactNode {
  const { danger, edge } = usePalette();
  const bearing = useMapSession((session) => session.view.bearing);
  const steering = useMapSession((session) => session.steering);
  const isOn = useMapSession(isFollowing);
  return (
    <View
      pointerEvents="box-none"
      className="flex-row items-end gap-2"
      style={{ height: CONTROL_HEIGHT }}
    >
      <View pointerEvents="box-none" className="flex-1 items-start">
        {props.children}
      </View>
      <RoundButton name="Face north" onPress={() => dispatch({ type: 'facedNorth' })}>
        <Svg width={24} height={24} style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
          <Path d="M12 1L17 12H7Z" fill={danger} />
          <Path d="M12 23L17 12H7Z" fill={edge} />
        </Svg>
      </RoundButton>
      <RoundButton
        name="Locate me"
        hint={LOCATE_HINTS[steering]}
        isOn={isOn}
        onPress={() => props.locate()}
      >
        <Icon
          name={steering === 'compass' ? 'navigation-2' : 'crosshair'}
          tone={isOn ? 'card' : 'ink'}
        />
      </RoundButton>
    </View>
  );
}
