/** In a browser, tiles are in the browser's own cache, which a page cannot clear. */
export const clearTileCache = async (): Promise<void> => undefined;
