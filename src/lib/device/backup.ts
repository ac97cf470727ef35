/** Android's cloud backup is turned off in app.config.ts, and a browser has none. */
export const keepOutOfBackups = async (): Promise<void> => undefined;
