import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/use-palette';
import { tick } from '@/lib/device/haptics';
import { fonts } from '@/theme/tokens';
import { useDepth } from '../ui/depth';
import { Icon, type IconName } from '../ui/Icon';

const TABS: [route: string, title: string, icon: IconName][] = [
  ['index', 'Map', 'map'],
  ['summits', 'Summits', 'triangle'],
  ['statistics', 'Statistics', 'bar-chart-2'],
  ['settings', 'Settings', 'settings'],
];

export function TabShell(): ReactNode {
  const colours = usePalette();
  const { borderColor } = useDepth('card');
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: tick }}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colours.ground },
        tabBarActiveTintColor: colours.action,
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.strong,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: 60 + bottom,
          paddingTop: 2,
          backgroundColor: colours.card,
          borderTopWidth: 1,
          borderTopColor: borderColor,
        },
      }}
    >
      {TABS.map(([name, title, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} tone={focused ? 'action' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
