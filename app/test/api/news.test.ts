import { MINUTE } from '@naranhi/domain/common/time';
import { QueryObserver } from '@tanstack/react-query';

import { MINE, queryClient, refreshMineOnNews } from '../../src/api/cache';

let answer;
const fetchMine = jest.fn(() => new Promise((resolve) => (answer = () => resolve('fresh'))));
const DEALS = { queryKey: [MINE, 'deals'], queryFn: fetchMine };
const aMinutePasses = () => jest.advanceTimersByTimeAsync(MINUTE);

function newsArrives(count) {
  for (let item = 0; item < count; item++) void refreshMineOnNews();
  return aMinutePasses();
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMine.mockClear();
  new QueryObserver(queryClient, { ...DEALS, initialData: 'cached' }).subscribe(() => {});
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

test('news that comes while a screen first loads is fetched after that load', async () => {
  queryClient.clear();
  new QueryObserver(queryClient, DEALS).subscribe(() => {});
  await newsArrives(1);

  answer();
  await aMinutePasses();

  expect(fetchMine).toHaveBeenCalledTimes(2);
});
