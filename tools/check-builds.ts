// What can be checked of the phone builds without Apple's or Google's SDK. No native code is compiled.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expo } from './expo';

const EXPORT = '.build/phones';
const BROWSER_ONLY =
  /node_modules\/(maplibre-gl|@maplibre)\/|lib\/health\/local|^\/tools\/|^\/src\/.*\.web\.tsx?$/;
const HEALTH_LIBRARY = { ios: 'react-native-healthkit', android: 'react-native-health-connect' };

function checkBundles(): void {
  // Hermes's compiler has no build for Arm Linux.
  const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  expo(
    [
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      EXPORT,
      ...(hasCompiler ? [] : ['--no-bytecode']),
    ],
    { env: { EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.placeholder' } },
  );
  for (const [platform, library] of Object.entries(HEALTH_LIBRARY)) {
    const folder = join(EXPORT, '_expo/static/js', platform);
    const map = readdirSync(folder).find((name) => name.endsWith('.map'))!;
    const { sources } = JSON.parse(readFileSync(join(folder, map), 'utf8')) as {
      sources: string[];
    };
    const holds = (name: string): boolean => sources.some((source) => source.includes(`/${name}/`));
    assert.deepEqual(
      sources.filter((source) => BROWSER_ONLY.test(source)),
      [],
    );
    assert.deepEqual(Object.values(HEALTH_LIBRARY).filter(holds), [library]);
    assert.ok(holds('@rnmapbox'));
    console.log(
      `${platform}: ${map.replace('.map', '')} holds no maplibre-gl, demo data or canned workouts`,
    );
  }
}

/** In a copy, so that a developer's own ios/ and android/ stay as they are. */
function checkPrebuild(): void {
  const copy = mkdtempSync(join(tmpdir(), 'summit-prebuild-'));
  try {
    for (const path of ['package.json', 'app.config.ts', 'assets', 'modules']) {
      cpSync(path, join(copy, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
    expo(['prebuild', '--no-install'], { cwd: copy });
    assert.match(
      readFileSync(join(copy, 'android/gradle.properties'), 'utf8'),
      /android\.minSdkVersion=26/,
    );
    assert.match(readFileSync(join(copy, 'ios/Podfile'), 'utf8'), /RNMapboxMaps/);
  } finally {
    rmSync(copy, { recursive: true });
  }
  const linked = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '-p', 'apple', '--json'],
    { encoding: 'utf8' },
  );
  assert.match(linked, /BackupExclusionModule/);
  console.log('Both native projects generate, and the backup module is linked');
}

console.log(expo(['install', '--check']).trim());
checkPrebuild();
checkBundles();
