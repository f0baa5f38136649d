import { act, renderHook } from '@testing-library/react-native';

import { useDraftText } from '../../src/hooks/useDraftText';

function boxHolding(text) {
  const { result: box } = renderHook(() => useDraftText('message'));
  act(() => box.current.setText(text));
  return box;
}

const tryToSend = (box, deliver) => act(() => box.current.sendWith(deliver).catch(() => {}));

const failing = () => jest.fn().mockRejectedValue(new Error('No answer'));

test('what is typed while a message is on its way is all that stays in the box', async () => {
  const box = boxHolding('Hello.');

  await tryToSend(box, async () => box.current.setText('Hello.Saturday?'));

  expect(box.current.text).toBe('Saturday?');
});

test('a message that fails stays in the box', async () => {
  const box = boxHolding('Hello.');

  await tryToSend(box, failing());

  expect(box.current.text).toBe('Hello.');
});

test('a message is retried under the same idempotency key', async () => {
  const box = boxHolding('Hello.');
  const deliver = failing();
  await tryToSend(box, deliver);

  await tryToSend(box, deliver);

  const [first, retry] = deliver.mock.calls;
  expect(retry).toEqual(first);
});
