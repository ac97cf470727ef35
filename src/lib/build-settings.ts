export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';

export const OVERPASS_URL =
  process.env.EXPO_PUBLIC_OVERPASS_URL?.trim() || 'https://overpass-api.de/api/interpreter';

/** The publisher's mail or web address, so that the server's operators can reach them. */
export const OVERPASS_CONTACT = process.env.EXPO_PUBLIC_OVERPASS_CONTACT?.trim() ?? '';
