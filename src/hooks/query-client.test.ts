import { QueryObserver } from '@tanstack/react-query';
import { queryClient, reread } from './query-client';

test('a first read that began before a write does not stand as fresh', async () => {
  let stored = 'before';
  const observer = new QueryObserver(queryClient, {
    queryKey: ['cache', 'name'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 5, stored)),
  });
  const stop = observer.subscribe(() => {});
  stored = 'after';
  await reread('cache');
  expect(observer.getCurrentResult().data).toBe('after');
  stop();
  queryClient.clear();
});
