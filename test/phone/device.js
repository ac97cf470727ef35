/** The state of the pretend phone, which tests set. */
export const device = {
  reset() {
    Object.assign(device, {
      token: 'pk.test',
      overpassUrl: '',
      connected: true,
      network: 'wifi',
      keptAwakeBy: new Set(),
      access: 'denied',
      lastFix: null,
      watchers: new Set(),
      compassWatchers: new Set(),
    });
  },
  netListeners: new Set(),
  setConnected(connected) {
    device.connected = connected;
    device.netListeners.forEach((listener) => listener(networkState()));
  },
  setNetwork(network) {
    device.network = network;
    device.setConnected(true);
  },
  sendFix: (lat, lon, { timestamp = Date.now(), ...coords } = {}) =>
    device.watchers.forEach((watcher) =>
      watcher({
        coords: {
          latitude: lat,
          longitude: lon,
          accuracy: 8,
          altitude: 0,
          altitudeAccuracy: 0,
          ...coords,
        },
        timestamp,
      }),
    ),
  sendHeading: (trueHeading, accuracy = 3) =>
    device.compassWatchers.forEach((watcher) => watcher({ trueHeading, accuracy })),
};

export const buildSettings = {
  OVERPASS_CONTACT: '',
  get MAPBOX_TOKEN() {
    return device.token;
  },
  get OVERPASS_URL() {
    return device.overpassUrl;
  },
};

const networkState = () => ({
  isConnected: device.connected,
  type: device.connected ? device.network : 'none',
  details: device.connected ? { isConnectionExpensive: false } : null,
});

export const netInfo = {
  configure: jest.fn(),
  fetch: async () => networkState(),
  addEventListener: jest.fn((listener) => {
    device.netListeners.add(listener);
    listener(networkState());
    return () => device.netListeners.delete(listener);
  }),
};

export const location = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: device.access }),
  requestForegroundPermissionsAsync: jest.fn(async () => {
    if (device.access === 'undetermined') device.access = 'granted';
    return { status: device.access };
  }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => device.lastFix,
  async watchHeadingAsync(watcher) {
    device.compassWatchers.add(watcher);
    return { remove: () => device.compassWatchers.delete(watcher) };
  },
  async watchPositionAsync(_, watcher) {
    device.watchers.add(watcher);
    return { remove: () => device.watchers.delete(watcher) };
  },
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void device.keptAwakeBy.add(tag),
  deactivateKeepAwake: async (tag) => void device.keptAwakeBy.delete(tag),
};

export const backupExclusion = { exclude: jest.fn(async () => {}) };
