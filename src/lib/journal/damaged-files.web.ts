import { journal } from './database';

// The browser's SQLite keeps its files in a pool of its own, where one can be deleted but not moved.
export const setJournalAside = (): Promise<void> => journal.erase();
export const deleteDamagedJournals = async (): Promise<void> => undefined;
