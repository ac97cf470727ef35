// Mapbox's tile store behind RNMBXOfflineModule, after its Swift and Kotlin and Mapbox's own guide.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { device } from './device';

const isIos = process.env.EXPO_OS === 'ios';
const STEP_MS = 100;
const PACK_BYTES = 1e6;
const EVENTS = {
  Progress: 'MapboxOfflineRegionProgress',
  Error: isIos ? 'MapboOfflineRegionError' : 'MapboxOfflineRegionError',
};
const DIN = ['Regular', 'Medium', 'Italic'].map((cut) => `DIN Pro ${cut},Arial Unicode MS Regular`);
const STYLES = {
  'mapbox://styles/mapbox/outdoors-v12': {
    sources: [
      'mapbox://mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2,mapbox.mapbox-bathymetry-v2',
    ],
    fonts: [...DIN, 'DIN Pro Bold,Arial Unicode MS Bold'],
  },
  'mapbox://styles/mapbox/standard': {
    sources: ['mapbox://standard-composite', 'mapbox://mapbox.mapbox-terrain-dem-v1'],
    fonts: [],
  },
};
// The zoom of a tile pack's root, and the zooms that it holds.
const BANDS = [
  [0, 0, 5],
  [6, 6, 10],
  [11, 11, 14],
  [12, 15, 16],
];

const column = (lon, z) => Math.floor(((lon + 180) / 360) * 2 ** z);
const row = (lat, z) =>
  Math.floor(
    (0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI)) * 2 ** z,
  );

// A composite source is packed for each of its tilesets.
const tilesetsOf = (url) => url.replace('mapbox://', '').split(',');

function tilePacksOf({ styleURL, tilesets = [], bounds, minZoom, maxZoom }) {
  const [[east, north], [west, south]] = JSON.parse(bounds).features.map(
    ({ geometry }) => geometry.coordinates,
  );
  const keys = [];
  for (const source of [...STYLES[styleURL].sources, ...tilesets].flatMap(tilesetsOf)) {
    for (const [z] of BANDS.filter(([, from, to]) => from <= maxZoom && to >= minZoom)) {
      for (let x = column(west, z); x <= column(east, z); x++) {
        for (let y = row(north, z); y <= row(south, z); y++) keys.push(`${source} ${z}/${x}/${y}`);
      }
    }
  }
  return keys;
}

/** What tests set and read. */
export const packs = {
  reset() {
    packs.endApp();
    Object.assign(packs, {
      /** On disk: each region's tile packs by its name, the tile packs, and the style packs. */
      regions: new Map(),
      tiles: new Set(),
      styles: new Set(),
      fetched: 0,
      /** Calls of getPacks, each of which holds Android's UI thread. */
      listings: 0,
      limit: 750,
      roomFor: Infinity,
      /** After so many more tile packs nothing arrives, and no error either. */
      silentAfter: Infinity,
      /** Tile packs that the server refuses. */
      isRefused: () => false,
      /** On iOS, the style pack fails after so many steps. */
      styleFailsAfter: null,
    });
  },
  endApp() {
    packs.known?.forEach(({ timers }) => timers.forEach(clearInterval));
    Object.assign(packs, { known: new Map(), quota: Infinity });
  },
  isLoading: () => [...packs.known.values()].some(({ isLoading }) => isLoading),
  /** What a map would lack at a place after a cold start, with the tile cache cleared. */
  lackingAt(lat, lon, { sources, fonts }) {
    const styles = [...packs.styles].map((url) => STYLES[url]);
    return [
      ...fonts.filter((font) => !styles.some((style) => style.fonts.includes(font))),
      ...sources.filter((url) => !styles.some((style) => style.sources.includes(url))),
      ...sources
        .flatMap(tilesetsOf)
        .flatMap((url) => [6, 11].map((z) => `${url} ${z}/${column(lon, z)}/${row(lat, z)}`))
        .filter((key) => !packs.tiles.has(key)),
    ];
  },
};

function countsOf(name) {
  const keys = packs.regions.get(name);
  const held = keys.filter((key) => packs.tiles.has(key)).length;
  return {
    requiredResourceCount: keys.length,
    completedResourceCount: held,
    completedResourceSize: held * PACK_BYTES,
    state: held === keys.length ? 'complete' : 'active',
  };
}

const send = (event, payload) => DeviceEventEmitter.emit(EVENTS[event], { payload });
const inUse = () => new Set([...packs.regions.values()].flat());

function startLoading(name, options) {
  const load = { isLoading: true, timers: [] };
  const end = () => {
    load.isLoading = false;
    clearInterval(load.timers[0]);
  };
  const fail = (message) => {
    end();
    send('Error', { name, message });
  };
  load.cancel = () => {
    if (!load.isLoading) return;
    end();
    setTimeout(send, 3 * STEP_MS, 'Error', { name, message: 'Tile region load canceled' });
  };
  packs.known.get(name)?.cancel?.();
  packs.known.set(name, load);
  // Until the style is read nothing is required, which counts as complete.
  if (!packs.regions.has(name)) packs.regions.set(name, []);

  let step = 0;
  const keys = tilePacksOf(options);
  const advance = () => {
    // With no network Mapbox waits, and goes on by itself when it is back.
    if (!device.connected) return;
    if (++step === 1) {
      if (packs.regions.get(name).length === 0) send('Progress', { name, ...countsOf(name) });
      return;
    }
    const total = new Set([...inUse(), ...keys]).size;
    if (total > packs.limit) {
      return fail(
        `The tile region can't be loaded because it would increase the number of Maps tiles to ${total}, which is beyond the maximum allowed ${packs.limit} tiles.`,
      );
    }
    packs.regions.set(name, keys);
    if (!isIos || packs.styleFailsAfter === null) packs.styles.add(options.styleURL);
    const next = keys.find((key) => !packs.tiles.has(key) && !packs.isRefused(key));
    if (!next) {
      end();
      // Failed tiles do not fail the load, and one with nothing to fetch reports nothing.
      if (step > 2) send('Progress', { name, ...countsOf(name), state: 'complete' });
      return;
    }
    if (packs.silentAfter <= 0) return;
    if (packs.tiles.size >= Math.min(packs.roomFor, packs.quota / PACK_BYTES)) {
      return fail('Disk full');
    }
    packs.silentAfter--;
    packs.fetched++;
    packs.tiles.add(next);
    send('Progress', { name, ...countsOf(name) });
  };
  load.timers.push(setInterval(advance, STEP_MS));
  if (isIos && packs.styleFailsAfter !== null) {
    const message = 'The network connection was lost.';
    load.timers.push(setTimeout(send, packs.styleFailsAfter * STEP_MS, 'Error', { name, message }));
  }
}

function needToken() {
  if (!device.token) throw new Error('With a blank token the app has crashed');
}

Object.assign(NativeModules.RNMBXModule.OfflineCallbackName, EVENTS);

Object.assign(NativeModules.RNMBXOfflineModule, {
  async createPack(options) {
    needToken();
    if (!STYLES[options.styleURL] || [options.minZoom, options.maxZoom].includes(undefined)) {
      throw new Error('With no hosted style or no zoom the app has crashed');
    }
    startLoading(JSON.parse(options.metadata).name, options);
    return { bounds: options.bounds, metadata: options.metadata };
  },
  async getPacks() {
    needToken();
    packs.listings++;
    const names = [...packs.regions.keys()];
    // Each region's geometry is read afterwards, and one that has gone by then fails the whole.
    await new Promise(setImmediate);
    if (names.some((name) => !packs.regions.has(name))) throw new Error('Does not exist');
    return names.map((name) => {
      if (!packs.known.has(name)) packs.known.set(name, { timers: [] });
      const counts = countsOf(name);
      const state = counts.state === 'complete' ? 'complete' : isIos ? 'unknown' : 'unkown';
      return { ...counts, state, metadata: JSON.stringify({ name }) };
    });
  },
  async pausePackDownload(name) {
    const load = packs.known.get(name);
    if (!load) throw new Error(`Unknown offline region: ${name}`);
    if (!isIos && !load.cancel) throw new Error(`Offline pack: ${name} already cancelled`);
    load.cancel?.();
    load.cancel = null;
  },
  // Its tile packs and its style pack stay.
  async deletePack(name) {
    const load = packs.known.get(name);
    if (!load) return;
    if (load.isDeleted) throw new Error(`Pack: ${name} has already been deleted`);
    load.cancel?.();
    load.isDeleted = true;
    // iOS does not wait for the removal.
    if (isIos) setImmediate(() => packs.regions.delete(name));
    else packs.regions.delete(name);
  },
  async resetDatabase() {
    needToken();
    packs.known.forEach((load) => load.cancel?.());
    packs.regions.clear();
    if (isIos) packs.styles.clear();
    else setTimeout(() => packs.styles.clear(), STEP_MS);
  },
});

Object.assign(NativeModules.RNMBXTileStoreModule, {
  shared: async () => 1,
  async setOption(_, key, domain, { value }) {
    if (key !== 'disk-quota' || domain !== 'Maps') return;
    // The store works through its calls in order.
    await new Promise(setImmediate);
    packs.quota = value;
    const used = inUse();
    for (const tile of packs.tiles) {
      if (packs.tiles.size * PACK_BYTES > value && !used.has(tile)) packs.tiles.delete(tile);
    }
  },
});

beforeEach(packs.reset);
afterEach(packs.endApp);
