import { MINUTE } from '@naranhi/domain/common/time';
import { QueryObserver } from '@tanstack/react-query';

import { MINE, queryClient, refreshMineOnNews } from '../../src/api/cache';

let answer;
const fetchMine = jest.fn(() => new Promise((resolve) => (answer = () => resolve('fresh'))));
const aMinutePasses = () => jest.advanceTimersByTimeAsync(MINUTE);

function newsArrives(count) {
  for (let item = 0; item < count; item++) void refreshMineOnNews();
  return aMinutePasses();
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMine.mockClear();
  const onScreen = { queryKey: [MINE, 'deals'], queryFn: fetchMine, initialData: 'cached' };
  new QueryObserver(queryClient, onScreen).subscribe(() => {});
});

afterEach(async () => {
  answer();
  await aMinutePasses();
  queryClient.clear();
});

test('a burst of news makes one refresh', async () => {
  await newsArrives(50);

  expect(fetchMine).toHaveBeenCalledTimes(1);
});

test('news starts no refresh while one is under way', async () => {
  await newsArrives(1);

  await newsArrives(50);

  expect(fetchMine).toHaveBeenCalledTimes(1);
});

test('news that came during a refresh gets one more after it', async () => {
  await newsArrives(1);
  await newsArrives(50);

  answer();
  await aMinutePasses();

  expect(fetchMine).toHaveBeenCalledTimes(2);
});
