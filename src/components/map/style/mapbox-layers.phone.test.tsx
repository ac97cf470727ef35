import { render } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { MapLayers } from './mapbox-layers';

const NATIVE_STYLE = {
  ios: ['ios/RNMBX/RNMBXStyle.swift', (name) => `prop == "${name}"`],
  android: [
    'android/src/main/java/com/rnmapbox/rnmbx/components/styles/RNMBXStyleFactory.kt',
    (name) => `"${name}" ->`,
  ],
};

const hosts = () =>
  render(<MapLayers sources={{}} />).UNSAFE_root.findAll(({ type }) => /^RNMBX/.test(type));

test('the native library sets every property of the style', () => {
  const [path, setter] = NATIVE_STYLE[process.env.EXPO_OS];
  const source = readFileSync(`node_modules/@rnmapbox/maps/${path}`, 'utf8');
  const names = new Set(hosts().flatMap(({ props }) => Object.keys(props.reactStyle ?? {})));
  expect([...names]).toEqual(expect.arrayContaining(['fillSortKey', 'horizonBlend', 'iconRotate']));
  expect([...names].filter((name) => !source.includes(setter(name)))).toEqual([]);
});

test('each layer comes after its source', () => {
  const mounted = hosts();
  const layers = mounted.filter(({ type }) => /^RNMBX(?!Background).*Layer$/.test(type));
  expect(layers.length).toBeGreaterThan(50);
  for (const layer of layers) {
    const before = mounted.slice(0, mounted.indexOf(layer));
    const sources = before.filter(({ type }) => type.endsWith('Source'));
    expect(sources.map(({ props }) => props.id)).toContain(layer.props.sourceID);
  }
});

test('no marker is given a scale of its own, which an iOS release build ignores', () => {
  const { images } = hosts().find(({ type }) => type === 'RNMBXImages').props;
  expect(Object.keys(images)).toContain('light-other');
  expect(Object.values(images).filter((image) => 'resolvedImage' in image)).toEqual([]);
});
