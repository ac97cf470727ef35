import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

/** Gives Tailwind's colours their values, and centres the app in a wide window. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const colours = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--${role}`, hex]))),
    [palette],
  );
  return (
    <View style={colours} className="flex-1">
      <View className="flex-1 items-center bg-quiet">
        <View className="w-full flex-1 overflow-hidden bg-ground web:max-w-[430px]">
          {children}
        </View>
      </View>
    </View>
  );
}
