import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '@/hooks/use-palette';
import { Themed } from '../shell/Themed';
import { IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { symbolsFor, type MapSymbol } from './style/symbols';
import { Swatch } from './Swatch';

const SHORT_WORDS = 20;

function Group({ title, symbols }: { title: string; symbols: MapSymbol[] }): ReactNode {
  const width = symbols.every(({ words }) => words.length <= SHORT_WORDS) ? 'w-1/2' : 'w-full';
  return (
    <Panel>
      <StyledText as="label" tone="muted" role="heading">
        {title}
      </StyledText>
      <View className="flex-row flex-wrap gap-y-2">
        {symbols.map((symbol) => (
          <View key={symbol.words} className={`flex-row items-center gap-2 ${width}`}>
            <Swatch {...symbol} />
            <StyledText as="small" className="flex-1">
              {symbol.words}
            </StyledText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

/** A dialog, so that the open card and the camera stay as they are beneath it. */
export function MapKey({ onClose }: { onClose: () => void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const groups = Object.entries<Record<string, MapSymbol>>(symbolsFor(useScheme()));
  return (
    <Modal
      aria-label="Map key"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Themed>
        <View className="flex-row items-center justify-between p-2 pl-4" style={{ marginTop: top }}>
          <StyledText as="heading">Map key</StyledText>
          <IconButton name="Close the key" icon="x" onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: bottom }}>
          <View className="gap-4 px-4 pb-4">
            {groups.map(([title, symbols]) => (
              <Group key={title} title={title} symbols={Object.values(symbols)} />
            ))}
            <StyledText as="small" tone="muted">
              On a tilted map, the scale bar is true across the middle.
            </StyledText>
          </View>
        </ScrollView>
      </Themed>
    </Modal>
  );
}
