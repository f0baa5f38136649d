import { actAtRandom } from '@naranhi/dev/randomPlay/actions';
import { INVARIANTS } from '@naranhi/dev/randomPlay/invariants';
import { endPlay, playersOf, startPlay } from '@naranhi/dev/randomPlay/play';
import { addPlayer, untilConnected } from '@naranhi/dev/randomPlay/player';
import { DAY } from '@naranhi/domain/common/time';
import { profileApi } from '@naranhi/domain/profile/api';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { market } from './support/market';

vi.setConfig({ testTimeout: 120_000 });

const ROUNDS = 50;
const ACTIONS_AT_ONCE = 5;

async function playOut(seed) {
  // Nothing fails here on purpose, so a fault is not retried: it fails the test.
  const venue = { deps: market.deps, nextUrl: () => market.url, insist: (call) => call() };
  const play = await startPlay(venue, seed);
  onTestFinished(() => endPlay(play));

  for (let round = 0; round < ROUNDS; round++) {
    const happenings = Array.from({ length: ACTIONS_AT_ONCE }, () => actAtRandom(play));
    if (play.dice.below(5) === 0) happenings.push(market.runJobs());
    if (play.dice.below(20) === 0) happenings.push(replaceSomeone(play, venue));
    await Promise.all(happenings);
    if (play.dice.below(12) === 0) await letDaysPass(play);
  }
  return play;
}

async function replaceSomeone(play, venue) {
  const leaver = play.dice.pick(playersOf(play));
  // A message in flight would lose its answer with the socket, so they finish theirs first.
  leaver.hasLeft = true;
  await leaver.socket.emitWithAck('join', {});
  await leaver.attempt(profileApi.deleteAccount);
  play.players.push(await addPlayer(venue, leaver.role));
}

async function letDaysPass(play) {
  market.clock.advance((1 + play.dice.below(20)) * DAY);
  // Their tokens have run out.
  await Promise.all(playersOf(play).map(({ socket }) => untilConnected(socket.close().open())));
}

const RULES = Object.keys(INVARIANTS);

test.each(RULES)('whatever people do, %s', async (rule) => {
  const holds = fc.asyncProperty(fc.nat(), async (seed) => {
    // Every test is dealt the same seeds, so each shifts them to see plays of its own.
    const play = await playOut(seed + RULES.indexOf(rule));

    expect(await INVARIANTS[rule](play)).toEqual([]);
  });

  await fc.assert(holds, { numRuns: Number(process.env.PLAYS ?? 1), endOnFailure: true });
});

test('a play gets as far as chats and the free limit', async () => {
  const { deals, freeOpenCounts } = await playOut(1);

  expect(deals.flatMap(({ messages }) => messages)).not.toEqual([]);
  expect(freeOpenCounts).toContain(3);
});
