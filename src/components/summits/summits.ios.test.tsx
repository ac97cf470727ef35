import { upsertAscent } from '@/lib/journal/ascents';
import { setFavourite } from '@/lib/journal/summits';
import { answer, find, launch, pass, press, screen, type } from '@test/phone/app';
import { ascent, peak } from '@test/records';

const names = () => screen.getAllByText(/^Peak /).map(({ props }) => props.children);

beforeEach(async () => {
  await setFavourite(peak({ osmId: '2', name: 'Peak 2', elevationM: 2000 }), true);
  await upsertAscent(ascent({ summit: peak({ name: 'Peak 10' }) }));
});

test('each sort starts in its usual direction, and pressing it again keeps a reversed one', async () => {
  await launch('/summits');
  await press('Name', 'radio');
  expect(names()).toEqual(['Peak 2', 'Peak 10']);
  await press('Ascending');
  await press('Name', 'radio');
  expect(names()).toEqual(['Peak 10', 'Peak 2']);
  await press('Descending');
  await press('Height', 'radio');
  expect(names()).toEqual(['Peak 10', 'Peak 2']);
});

test('only a summit with something to lose offers Delete, which a passing toast confirms', async () => {
  await launch('/summits');
  await press(/^Peak 2/);
  await find('heading', 'Ascents');
  expect(screen.queryByText('Delete summit')).toBeNull();
  await press('Back');
  await press(/^Peak 10/);
  await press('Delete summit');
  await answer('Delete Peak 10?', 'Delete');
  await screen.findByText('Summit deleted');
  await pass(5000);
  expect(screen.queryByText('Summit deleted')).toBeNull();
});

test('a summit added under a filter and a search is in the list on return', async () => {
  await launch('/summits');
  await press('Favourites', 'radio');
  await type('Search summits', 'Peak');
  await press('Add summit manually');
  await type(/^Name/, 'Hill');
  await type(/^Latitude/, '46.5, 8.1');
  await press('Save');
  await press('Back');
  await find('button', /^Hill/);
  expect(await find('radio', 'All')).toBeChecked();
});
