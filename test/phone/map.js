// The native side of the map.
import { act, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

const hosts = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

/** The text that each native map's source of this id was last given. */
export const shapesOf = (id) =>
  hosts('RNMBXShapeSource')
    .filter(({ props }) => props.id === id)
    .map(({ props }) => props.shape);
export const drawn = (id) => shapesOf(id).flatMap((shape) => JSON.parse(shape).features);
export const markerStates = () =>
  Object.fromEntries(drawn('peaks').map(({ properties }) => [properties.name, properties.state]));

export const mapView = () => hosts('RNMBXMapView')[0];
export const openingCamera = () => hosts('RNMBXCamera')[0].props.defaultStop;
export const cameraMoves = () =>
  NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) => ({
    ...stop,
    centre: stop.centerCoordinate && JSON.parse(stop.centerCoordinate).geometry.coordinates,
  }));

export async function drag(lat, lon, zoom = 12) {
  const payload = {
    properties: { center: [lon, lat], zoom, heading: 0, pitch: 45 },
    gestures: { isGestureActive: true },
  };
  act(() => mapView().props.onCameraChanged({ nativeEvent: { payload: JSON.stringify(payload) } }));
  await act(async () => jest.advanceTimersByTime(200));
}

export function mapEvent(name) {
  act(() =>
    mapView().props.onMapChange({
      nativeEvent: { type: NativeModules.RNMBXModule.EventTypes[name], payload: {} },
    }),
  );
}

const toScreen = ([lon, lat]) => [195 + (lon - 8) * 5800, 392 - (lat - 46.5) * 8400];

/** Taps the valley, with a flat map's answers to what is drawn there. */
export async function tapMap(lat, lon) {
  const native = NativeModules.RNMBXMapViewModule;
  native.getPointInView.mockImplementation(async (_, position) => ({
    pointInView: toScreen(position),
  }));
  native.queryRenderedFeaturesInRect.mockImplementation(
    async (_, [top, left, bottom, right], __, layers) => {
      const isInside = ([x, y]) => x >= left && x <= right && y >= top && y <= bottom;
      const features = [
        ...(layers.includes('peak-dots')
          ? drawn('peaks').filter(({ geometry }) => isInside(toScreen(geometry.coordinates)))
          : []),
        ...(layers.includes('trail-casing')
          ? drawn('trails').filter(({ geometry }) =>
              geometry.coordinates.map(toScreen).some(isInside),
            )
          : []),
      ];
      return {
        data: process.env.EXPO_OS === 'android' ? JSON.stringify({ features }) : { features },
      };
    },
  );
  const [screenPointX, screenPointY] = toScreen([lon, lat]);
  const payload = {
    geometry: { coordinates: [lon, lat] },
    properties: { screenPointX, screenPointY },
  };
  await act(async () => mapView().props.onPress({ nativeEvent: { payload } }));
}
