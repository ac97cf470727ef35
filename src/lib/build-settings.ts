export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';

export const OVERPASS_URL =
  process.env.EXPO_PUBLIC_OVERPASS_URL?.trim() || 'https://overpass-api.de/api/interpreter';
