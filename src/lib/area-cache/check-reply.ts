import type { SearchedArea, SearchKind } from '@/domain/geo/coverage';
import { holdsRange, overlaps, sharedRange, type CellRange } from '@/domain/geo/grid';
import { formatCount } from '@/domain/quantities/format';
import { SearchFailure } from '../overpass/failure';
import type { Sql } from '../sqlite/database';
import { inRange, rangeParams } from './in-range';
import { ROUTES_IN_RANGE } from './store-routes';
import { WAYS_IN_RANGE } from './way-rows';

/** A reply that was not stored for what it lacks. With `acceptsLoss` it would be. */
export class DoubtedReply extends SearchFailure {
  /** What would go, such as "5 of 6 peaks". */
  readonly loss: string;

  constructor(loss: string) {
    super('removesMost');
    this.loss = loss;
    this.message = `The map server no longer lists ${loss} here. That may be its mistake, so nothing was changed.`;
  }
}

const PEAKS = inRange('peaks');
const PATHS = `ways WHERE id IN (${WAYS_IN_RANGE})`;

/** The rows that each kind of search replaces, by the hiker's word for them. */
const REPLACED: Record<SearchKind, Record<string, string>> = {
  wide: { peak: PEAKS, 'named path': `${PATHS} AND is_named_path` },
  close: {
    peak: PEAKS,
    path: PATHS,
    'marked route': ROUTES_IN_RANGE,
    place: inRange('places'),
    'roadside start': inRange('road_junctions'),
    obstacle: inRange('obstacles'),
  },
};

type Counts = Record<string, number>;

async function countIn(sql: Sql, range: CellRange, kind: SearchKind): Promise<Counts> {
  const columns = Object.entries(REPLACED[kind]).map(
    ([noun, rows]) => `(SELECT count(*) FROM ${rows}) AS "${noun}"`,
  );
  const params = columns.flatMap(() => rangeParams(range));
  return (await sql.all<Counts>(`SELECT ${columns.join()}`, params))[0]!;
}

// Of a handful of things, most may really have been deleted.
const FEW = 4;

function doubtfulLoss(before: Counts, after: Counts): string | null {
  const losses = Object.entries(before)
    .map(([noun, held]) => ({ noun, held, lost: held - after[noun]! }))
    .filter(({ held, lost }) => lost > held / 2 && (lost > FEW || lost === held));
  const isEmptied = Object.values(after).every((left) => left === 0);
  if (!isEmptied && losses.length < 2 && losses.every(({ lost }) => lost <= FEW)) return null;
  const words = losses.map(({ noun, held, lost }) =>
    lost === held ? formatCount(held, noun) : `${lost} of ${formatCount(held, noun)}`,
  );
  return words.join(', ').replace(/(.*), /, '$1 and ');
}

/**
 * Runs `store`, and says what it took, if that is most of anything in the box or in an
 * earlier search in it: a saved area may be a small part of a wide box.
 */
export async function findLoss(
  sql: Sql,
  area: SearchedArea,
  earlier: SearchedArea[],
  store: () => Promise<void>,
): Promise<string | null> {
  const parts = earlier.filter(
    (it) => overlaps(it, area) && !holdsRange(it, area) && !it.isOutdated,
  );
  const held = new Map<CellRange, Counts>();
  for (const range of [area, ...parts.map((part) => sharedRange(part, area))]) {
    const counts = await countIn(sql, range, area.kind);
    if (Object.values(counts).some((count) => count > 0)) held.set(range, counts);
  }
  await store();
  for (const [range, before] of held) {
    const loss = doubtfulLoss(before, await countIn(sql, range, area.kind));
    if (loss) return loss;
  }
  return null;
}
