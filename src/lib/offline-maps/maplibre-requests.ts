import { addProtocol, AJAXError, type RequestTransformFunction } from 'maplibre-gl';

const SCHEME = 'saved-first';

addProtocol(SCHEME, async (request, { signal }) => {
  const url = request.url.slice(`${SCHEME}://`.length);
  const tile = (await caches.match(url)) ?? (await fetch(url, { signal }));
  if (!tile.ok) throw new AJAXError(tile.status, tile.statusText, url, await tile.blob());
  return {
    data: await tile.arrayBuffer(),
    cacheControl: tile.headers.get('cache-control'),
    expires: tile.headers.get('expires'),
  };
});

/** Takes a tile from a saved area if one has it, and from the network otherwise. */
export const transformRequest: RequestTransformFunction = (url, kind) => ({
  url: (kind as string) === 'Tile' ? `${SCHEME}://${url}` : url,
});
