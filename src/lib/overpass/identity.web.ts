// A browser identifies the app by its Referer, and a header of our own would cost a preflight.
export const IDENTITY: Record<string, string> = {};
