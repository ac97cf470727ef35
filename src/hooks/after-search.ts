import { completeSummits } from '@/lib/journal/complete-summits';
import { reread } from './query-client';

/** Shows what a search has stored, and lets saved summits take the names and heights that they lack. */
export async function refreshAfterSearch(): Promise<void> {
  // A journal that cannot be read says so itself, and does not fail the search.
  if (await completeSummits().catch(() => false)) await reread('journal');
  await reread('cache');
}
