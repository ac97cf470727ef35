// What the app holds in memory, so that ending it can lose all of that.
const { createStore } = jest.requireActual('zustand/vanilla');

const resets = [];
const unfinished = new Set();

export const zustand = {
  createStore: (initialise) =>
    createStore((set, get, store) => {
      // This `set` is the store's own, before any middleware, so it writes nothing to storage.
      resets.push(() => set(store.getInitialState(), true));
      return initialise(set, get, store);
    }),
};

export class EndingAbortController extends global.nodeNetworking.AbortController {
  constructor() {
    super();
    unfinished.add(this);
  }
}

export function abortAllWork() {
  unfinished.forEach((controller) => controller.abort());
  unfinished.clear();
}

export const resetStores = () => resets.forEach((reset) => reset());
