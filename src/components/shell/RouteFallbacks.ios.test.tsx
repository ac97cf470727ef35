import { upsertAscent } from '@/lib/journal/ascents';
import { launch, press, screen } from '@test/phone/app';
import { ascent } from '@test/records';

test('an error in one screen shows a message and a way on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await upsertAscent(ascent({ date: 'no day' }));
  await launch('/ascent/a1');
  await screen.findByText('This screen could not be shown');
  await press('Open the map');
  expect(screen).toHavePathname('/');
  logged.mockRestore();
});
