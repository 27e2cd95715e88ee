import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, reloadQueries } from '../../context/queries';

test('reloadQueries repeats a first load that was in flight during the change', async () => {
  const queryClient = createQueryClient();
  let catchCount = 0;
  const queryFn = async () => catchCount;
  const observer = new QueryObserver(queryClient, { queryKey: ['log', 'catchCount'], queryFn });
  const unsubscribe = observer.subscribe(() => {});

  catchCount = 1;
  await reloadQueries(queryClient, ['log']);

  expect(observer.getCurrentResult().data).toBe(1);
  unsubscribe();
});
