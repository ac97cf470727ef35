import { positionKey, type LatLon } from '@/domain/geo/geo';
import { heightsToKeep, profileOf, samplesOf, type Profile } from '@/domain/trails/ways-up/profile';
import type { WayUp } from '@/domain/trails/ways-up/way-up';
import { readHeights, storeHeights } from '../area-cache/heights';

export interface HeightSource {
  heightsAt: (places: LatLon[]) => Promise<(number | null)[]>;
  /** Whether its answers may replace kept heights. With tiles missing, they may be the coarser. */
  mayCorrect: boolean;
}

/** Each way's profile, from the heights that are kept and those that the map can tell now. */
export async function readProfiles(
  ways: WayUp[],
  peakM: number | null,
  source: HeightSource | null,
): Promise<(Profile | null)[]> {
  const samples = ways.map(({ line }) => samplesOf(line));
  const places = new Map(samples.flat().map((sample) => [positionKey(sample), sample]));
  const known = await readHeights([...places.keys()]);
  const asked = [...places].filter(([spot]) => source?.mayCorrect || !known.has(spot));
  const answers = (await source?.heightsAt(asked.map(([, place]) => place))) ?? [];
  const learnt = heightsToKeep(
    known,
    answers.flatMap((metres, i) => (metres === null ? [] : [[asked[i]![0], metres]])),
  );
  for (const [spot, metres] of learnt) known.set(spot, metres);
  // On a full disk they are still shown, and asked for again next time.
  if (learnt.length > 0) await storeHeights(learnt).catch(() => undefined);
  return samples.map((along) => profileOf(along, known, peakM));
}
