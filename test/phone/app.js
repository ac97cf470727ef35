// Drives the whole app, through its routes, as a user of a phone would.
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { queryClient } from '@/hooks/query-client';
import { areaCache } from '@/lib/area-cache/database';
import { journal } from '@/lib/journal/database';
import { startOverpass } from '../http';
import { valley } from '../osm';
import { device } from './device';
import { abortAllWork, resetStores } from './memory';

export * from './map';
export { act, fireEvent, screen, waitFor };
export const AT_VALLEY = '/?lat=46.5&lon=8&zoom=12';
export const world = { overpass: null };

configure({ asyncUtilTimeout: 15_000 });
const alert = jest.spyOn(Alert, 'alert');

/** Ends the app as the system would: what is in memory goes, what is stored stays. */
export async function endApp() {
  await act(async () => {
    abortAllWork();
    await journal.close();
    await areaCache.close();
  });
  await cleanupAsync();
  queryClient.clear();
  resetStores();
}

// Node loads its HTTP client at first use, which must not eat into a test's pretend time.
beforeAll(async () => {
  const server = await startOverpass();
  await fetch(server.url);
  server.close();
});

beforeEach(async () => {
  alert.mockImplementation(() => {});
  world.overpass = await startOverpass(valley());
  device.overpassUrl = world.overpass.url;
});

afterEach(async () => {
  await endApp();
  jest.useRealTimers();
  world.overpass.close();
});

const layOut = (element, width, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });

/** A native map mounts its children only once it has a size. */
export async function layOutMaps() {
  await screen.findAllByTestId('map');
  for (const map of screen.getAllByTestId('map')) layOut(map, 390, 784);
}

export async function launch(initialUrl = '/') {
  renderRouter('./app', { initialUrl, unstable_validateStringsRenderedWithinText: true });

  if (!/^\/(\?|$)/.test(initialUrl)) return;
  layOut(await screen.findByTestId('discover', { includeHiddenElements: true }), 390, 784);
  if (device.token && screen.queryByTestId('discover')) await layOutMaps();
}

export const find = (role, name) => screen.findByRole(role, { name });
/** Counts, since a failed `toBeNull` would print React's whole tree at every poll. */
export const untilGone = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
export async function press(name, role = 'button') {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const openTab = async (name) => fireEvent.press(await screen.findByLabelText(name));
export const pass = (ms) => act(async () => jest.advanceTimersByTime(ms));

/** Waits for the system dialog with this title, presses a button, and gives its message. */
export async function answer(title, button) {
  await waitFor(() => expect(alert.mock.lastCall?.[0]).toBe(title));
  const [, message, buttons] = alert.mock.lastCall;
  alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === button).onPress());
  return message;
}

export async function searchValley() {
  await launch(AT_VALLEY);
  await press('Search this area');
  await find('tab', 'Peaks (4)');
}
