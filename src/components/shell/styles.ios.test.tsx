// Other tests see no styles. This one compiles Tailwind for the phone, as Metro does, and runs NativeWind's runtime.
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { palettes } from '@/theme/tokens';
import { find, openTab, press, screen, searchValley } from '@test/phone/app';

test('class names become the theme’s colours, fonts and sizes, with no warning as they change', async () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'src/theme/global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  const logged = jest.spyOn(console, 'log');

  await searchValley();
  await press(/^Mittelhorn/);
  expect(await find('button', 'Log ascent')).toHaveStyle({
    backgroundColor: palettes.light.action,
    minHeight: 44,
    borderRadius: 10,
  });
  expect(screen.getByText('2,945 m')).toHaveStyle({
    color: palettes.light.ink,
    fontFamily: 'IBMPlexMono_500Medium',
    fontSize: 16,
  });
  await openTab('Settings');
  await press('Imperial', 'radio');
  expect(screen.getByText('Imperial')).toHaveStyle({ color: palettes.light.ground });
  await press('Delete all data');
  expect((await find('button', 'Delete all data')).props.style.opacity).toBeCloseTo(0.6);
  expect(logged).not.toHaveBeenCalled();
});
