import { peak } from '@test/records';
import { listSummits } from './summit-list';

describe('the summit list', () => {
  const summits = [
    peak({ name: 'Zugspitze', elevationM: 2000, ascentCount: 2 }),
    peak({ name: 'Écrins Nord', elevationM: null, isFavourite: true }),
    peak({ name: 'ecrins', elevationM: 3000, ascentCount: 1 }),
  ];
  const names = (listing) =>
    listSummits(summits, {
      filter: 'all',
      search: '',
      listSort: 'height',
      sortDir: 'desc',
      ...listing,
    })
      .map(({ name }) => name)
      .join();

  test.each([
    [{}, 'ecrins,Zugspitze,Écrins Nord'],
    [{ sortDir: 'asc' }, 'Zugspitze,ecrins,Écrins Nord'],
    [{ listSort: 'name', sortDir: 'asc' }, 'ecrins,Écrins Nord,Zugspitze'],
    [{ listSort: 'count' }, 'Zugspitze,ecrins,Écrins Nord'],
    [{ filter: 'favourites' }, 'Écrins Nord'],
    [{ filter: 'climbed', search: ' ÉCR ' }, 'ecrins'],
    [{ search: '%' }, ''],
  ])('%j', (listing, wanted) => expect(names(listing)).toBe(wanted));
});

test.each(['name', 'count'])('numbers in names go by their size when sorting by %s', (listSort) => {
  const inOrder = ['Peak', 'Peak 2', 'Peak 2a', 'Peak 10', 'Peak 2962', 'Peak Negre'];
  const summits = [...inOrder].reverse().map((name) => peak({ name }));
  const listed = listSummits(summits, { filter: 'all', search: '', listSort, sortDir: 'asc' });
  expect(listed.map(({ name }) => name)).toEqual(inOrder);
});

test.each([
  ['Mont Blanc', ['Mont Blanc', 'Mont Blanc du Tacul']],
  ['pic blanc', ['Pic Blanc']],
  ['Mount Blanc', ['Mont Blanc', 'Mont Blanc du Tacul', 'Pic Blanc']],
])('the search %j lists looser matches only where there is no closer one', (search, wanted) => {
  const summits = ['Pic Blanc', 'Mont Blanc', 'Mont Blanc du Tacul'].map((name) => peak({ name }));
  const listed = listSummits(summits, { filter: 'all', search, listSort: 'name', sortDir: 'asc' });
  expect(listed.map(({ name }) => name)).toEqual(wanted);
});
