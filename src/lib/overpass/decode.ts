import { isObject, readPeak, readWay, type FoundPeak, type FoundWay } from './elements';
import { SearchFailure } from './failure';

export interface FoundArea {
  peaks: FoundPeak[];
  ways: FoundWay[];
}

const MAX_STRAY_MISTAKES = 3;
const SLICE_MS = 12;
const ELEMENTS_PER_CLOCK_READ = 32;

const letScreenDraw = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

function parseElements(text: string): unknown[] {
  let reply: unknown;
  try {
    reply = JSON.parse(text);
  } catch {
    if (/^\s*(?:\{|$)/.test(text)) throw new SearchFailure('cutShort');
    throw new SearchFailure(text.includes('runtime error') ? 'busy' : 'notOverpass');
  }
  if (!isObject(reply) || !Array.isArray(reply.elements)) throw new SearchFailure('notOverpass');
  // A query that fails part way still comes as HTTP 200, with what it had found so far.
  const remark = typeof reply.remark === 'string' ? reply.remark : '';
  if (/out of memory/i.test(remark)) throw new SearchFailure('tooMuch');
  if (/error|timed out/i.test(remark)) throw new SearchFailure('busy');
  return reply.elements as unknown[];
}

/** Elements of which none is usable would pass for empty ground, and wipe what is cached there. */
function isStrayMistakes(unusable: unknown[]): boolean {
  const isOsm = (element: unknown): boolean =>
    isObject(element) && (element.type === 'node' || element.type === 'way');
  return unusable.length <= MAX_STRAY_MISTAKES && unusable.every(isOsm);
}

/** Cleans elements from `start` until the slice of time is up, and gives the next index. */
function cleanSlice(elements: unknown[], start: number, area: FoundArea, until: number): number {
  for (let i = start; i < elements.length; i++) {
    if (i % ELEMENTS_PER_CLOCK_READ === 0 && performance.now() > until) return i;
    const element = elements[i];
    if (!isObject(element) || !isObject(element.tags)) continue;
    if (element.type === 'node') {
      const peak = readPeak(element, element.tags);
      if (peak) area.peaks.push(peak);
    } else if (element.type === 'way') {
      const way = readWay(element, element.tags);
      if (way) area.ways.push(way);
    }
  }
  return elements.length;
}

/** Turns a reply into typed peaks and ways, skipping malformed elements. */
export async function decodeReply(text: string): Promise<FoundArea> {
  const started = performance.now();
  const elements = parseElements(text);
  const area: FoundArea = { peaks: [], ways: [] };
  let next = cleanSlice(elements, 0, area, started + SLICE_MS);
  while (next < elements.length) {
    await letScreenDraw();
    next = cleanSlice(elements, next, area, performance.now() + SLICE_MS);
  }
  if (area.peaks.length + area.ways.length === 0 && !isStrayMistakes(elements)) {
    throw new SearchFailure('notOverpass');
  }
  return area;
}
