import { Keyboard, View } from 'react-native';
import { useState, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSubmitName } from '@/hooks/discover/use-name-search';
import { usePalette } from '@/hooks/use-palette';
import { demo } from '@/lib/demo/demo';
import { dispatch, useMapSession } from '@/store/map-session';
import { MapKey } from '../../map/MapKey';
import { NameFilter } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';
import { useDepth } from '../../ui/depth';
import { whenMeasured } from '../../ui/when-measured';
import { PILL_MARGIN } from '../sheet/sheet-layout';
import { WalkBar } from '../walks/WalkBar';
import { RoundButton } from './RoundButton';

/** Fades the map out under the status bar, where labels would tangle with the clock. */
function StatusBarHaze({ height }: { height: number }): ReactNode {
  const { ground } = usePalette();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="haze" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.6} stopColor={ground} />
            <Stop offset={1} stopColor={ground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#haze)" />
      </Svg>
    </View>
  );
}

function onType(text: string): void {
  dispatch({ type: 'typed', text });
  // Pasted coordinates have moved the map and emptied the field.
  if (useMapSession.getState().nameText !== text) Keyboard.dismiss();
}

interface TopBarProps {
  safeTop: number;
  hasCard: boolean;
  onPillHeight: (height: number) => void;
  /** With the followed walk's bar, which the sheet and its controls stay under. */
  onHeight: (height: number) => void;
}

export function TopBar({ safeTop, hasCard, onPillHeight, onHeight }: TopBarProps): ReactNode {
  const text = useMapSession((session) => session.nameText);
  const submit = useSubmitName();
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  const floating = useDepth('floating');
  return (
    <>
      {isKeyOpen && <MapKey onClose={() => setIsKeyOpen(false)} />}
      {safeTop > 0 && <StatusBarHaze height={1.5 * safeTop} />}
      <View
        // Flattened away, Android would draw the shadowed controls above the sheet.
        collapsable={false}
        pointerEvents="box-none"
        className="absolute inset-x-4 gap-2"
        style={{ top: safeTop + PILL_MARGIN }}
        onLayout={whenMeasured(({ height }) => onHeight(height))}
      >
        <View
          pointerEvents="box-none"
          className="flex-row items-center gap-2"
          onLayout={whenMeasured(({ height }) => onPillHeight(height))}
        >
          <View className="flex-1 rounded-full" style={{ boxShadow: floating.boxShadow }}>
            <NameFilter
              name="Search peaks and trails"
              value={text}
              onChange={onType}
              onSubmit={submit}
            />
          </View>
          <RoundButton name="Map key" onPress={() => setIsKeyOpen(true)}>
            <Icon name="info" />
          </RoundButton>
        </View>
        {!hasCard && text === '' && <WalkBar />}
        {demo && (
          <View pointerEvents="none" className="self-start rounded bg-ink px-1.5 py-0.5">
            <StyledText as="credit" tone="ground">
              {demo.label}
            </StyledText>
          </View>
        )}
      </View>
    </>
  );
}
