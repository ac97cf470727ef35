// The native side of the map: a camera that moves when told, over flat ground seen from above.
import { act, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';
import { TAPPABLE } from '@/components/map/style/overlays';

const [WIDTH, HEIGHT] = [390, 784];
const LABEL = { letter: 7, height: 28, above: 11 };
const isIos = process.env.EXPO_OS === 'ios';
const { RNMBXCameraModule, RNMBXMapViewModule: native } = NativeModules;

const hosts = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

/** The text that each native map's source of this id was last given. */
export const shapesOf = (id) =>
  hosts('RNMBXShapeSource')
    .filter(({ props }) => props.id === id)
    .map(({ props }) => props.shape);
export const drawn = (id) => shapesOf(id).flatMap((shape) => JSON.parse(shape).features);
/** Every line of a source, with its feature's properties. */
export const drawnLines = (id) =>
  drawn(id).flatMap(({ geometry, properties }) => geometry.coordinates.map(() => properties));
export const markerStates = () =>
  Object.fromEntries(drawn('peaks').map(({ properties }) => [properties.name, properties.state]));

export const mapView = () => hosts('RNMBXMapView')[0];

function afterStop(camera, stop) {
  const [lon, lat] = stop.centerCoordinate
    ? JSON.parse(stop.centerCoordinate).geometry.coordinates
    : [camera.lon, camera.lat];
  return {
    lat,
    lon,
    zoom: stop.zoom ?? camera.zoom,
    heading: stop.heading ?? camera.heading,
    pitch: stop.pitch ?? camera.pitch,
    // A stop without padding keeps it on Android and zeroes it on iOS.
    padding: stop.paddingBottom ?? (isIos ? 0 : camera.padding),
  };
}

const cameras = new WeakMap();
const opening = () => hosts('RNMBXCamera')[0].props.defaultStop;

/** Where the native camera is. */
export const camera = () => cameras.get(opening()) ?? afterStop({ padding: 0 }, opening());
export const cameraMoveCount = () => RNMBXCameraModule.updateCameraStop.mock.calls.length;

function moveTo(next, isGestureActive) {
  cameras.set(opening(), next);
  const { lat, lon, zoom, heading, pitch } = next;
  const properties = { center: [lon, lat], zoom, heading, pitch };
  const payload = JSON.stringify({ properties, gestures: { isGestureActive } });
  mapView().props.onCameraChanged({ nativeEvent: { payload } });
}

export async function drag(lat, lon, zoom = 12) {
  act(() => moveTo({ ...camera(), lat, lon, zoom }, true));
  await act(async () => jest.advanceTimersByTime(200));
}

export function mapEvent(name) {
  act(() =>
    mapView().props.onMapChange({
      nativeEvent: { type: NativeModules.RNMBXModule.EventTypes[name], payload: {} },
    }),
  );
}

function scale() {
  const { lat, lon, zoom, padding } = camera();
  const across = (512 * 2 ** zoom) / 360;
  const down = -across / Math.cos((lat * Math.PI) / 180);
  return { across, down, x: WIDTH / 2 - lon * across, y: (HEIGHT - padding) / 2 - lat * down };
}

function toScreen([lon, lat]) {
  const { across, down, x, y } = scale();
  return [x + lon * across, y + lat * down];
}

function boxOf(kind, { geometry, properties }) {
  const [x, y] = toScreen(geometry.coordinates);
  if (kind !== 'labels') return [y - 2, x - 2, y + 2, x + 2];
  const half = (LABEL.letter * properties.name.length) / 2;
  return [y - LABEL.above - LABEL.height, x - half, y - LABEL.above, x + half];
}

const SOURCES = {
  markers: ['position', 'chosen-peak', 'peaks', 'places'],
  dots: ['peaks'],
  labels: ['labels'],
};

beforeEach(() => {
  RNMBXCameraModule.updateCameraStop.mockImplementation(async (_, stop) =>
    moveTo(afterStop(camera(), stop), false),
  );
  native.getZoom.mockImplementation(async () => ({ zoom: camera().zoom }));
  native.getPointInView.mockImplementation(async (_, position) => ({
    pointInView: toScreen(position),
  }));
  native.queryRenderedFeaturesInRect.mockImplementation(
    async (_, [top, left, bottom, right], __, layers) => {
      const kind = Object.keys(SOURCES).find((each) => TAPPABLE[each][0] === layers[0]);
      const features = SOURCES[kind].flatMap(drawn).filter((feature) => {
        const box = boxOf(kind, feature);
        return box[0] <= bottom && box[2] >= top && box[1] <= right && box[3] >= left;
      });
      return { data: isIos ? { features } : JSON.stringify({ features }) };
    },
  );
});

/** Taps a place, or so many points to the right of and below it. */
export async function tapMap(lat, lon, [right, below] = [0, 0]) {
  const { across, down } = scale();
  const coordinates = [lon + right / across, lat + below / down];
  const [screenPointX, screenPointY] = toScreen(coordinates);
  const payload = { geometry: { coordinates }, properties: { screenPointX, screenPointY } };
  await act(async () => mapView().props.onPress({ nativeEvent: { payload } }));
}
