import type { ViewStyle } from 'react-native';
import { useScheme } from '@/hooks/use-palette';
import { palettes, type Scheme } from '@/theme/tokens';

type Depth = 'flat' | 'row' | 'card' | 'floating' | 'button' | 'filledButton';

// Styles and not classes: on a phone NativeWind takes neither several shadows nor an inset one.
function depthsIn(scheme: Scheme): Record<Depth, ViewStyle> {
  const { edge, ink } = palettes[scheme];
  const [shade, lit] = scheme === 'light' ? [`${ink}1F`, '#FFFFFFB3'] : ['#00000059', '#FFFFFF12'];
  const litEdge = `inset 0 1px 0 ${lit}`;
  const border = { borderWidth: 1, borderColor: `${edge}4D` };
  return {
    flat: {},
    // One shadow alone, as long lists draw many.
    row: { ...border, boxShadow: `0 1px 3px ${shade}` },
    card: { ...border, boxShadow: `${litEdge}, 0 3px 10px ${shade}` },
    floating: { ...border, boxShadow: `0 1px 3px ${shade}, 0 6px 16px ${shade}` },
    button: { boxShadow: `${litEdge}, inset 0 -2px 0 ${shade}, 0 1px 2px ${shade}` },
    filledButton: {
      boxShadow: `inset 0 1px 0 #FFFFFF47, inset 0 -3px 0 #00000038, 0 1px 2px ${shade}, 0 3px 8px ${shade}`,
    },
  };
}

const DEPTHS = { light: depthsIn('light'), dark: depthsIn('dark') };

/** The border, bevel and shadow that lift a surface off the ground. */
export const useDepth = (depth: Depth): ViewStyle => DEPTHS[useScheme()][depth];
