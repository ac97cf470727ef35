import { formatCount } from '@/domain/quantities/format';
import type { Restored } from './restore';
import type { Saved } from './save';

/** "2 summits, 1 ascent and 3 photos", without those of which there are none. */
function listCounts(counts: Record<string, number>): string {
  const parts = Object.entries(counts).flatMap(([noun, count]) =>
    count > 0 ? formatCount(count, noun) : [],
  );
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

export function describeSaved({ summits, ascents, photos, photosMissing }: Saved): string {
  const held = listCounts({ summit: summits, ascent: ascents, photo: photos });
  return sentences(
    `Backup saved, with ${held || 'an empty journal'}.`,
    photosMissing > 0 && `It lacks ${formatCount(photosMissing, 'photo')} that could not be read.`,
  );
}

export function describeRestored(it: Restored): string {
  const added = listCounts({
    summit: it.summitsAdded,
    ascent: it.ascentsAdded,
    photo: it.photosAdded,
  });
  return sentences(
    'Backup restored.',
    added && `Added ${added}.`,
    it.ascentsUpdated > 0 && `Updated ${formatCount(it.ascentsUpdated, 'ascent')}.`,
    !added && it.ascentsUpdated === 0 && 'It held nothing that was missing here.',
    it.workoutsLeftOut > 0 &&
      `Left out ${formatCount(it.workoutsLeftOut, 'workout')} that another ascent here is linked to.`,
  );
}
