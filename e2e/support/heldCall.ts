import { expect } from '@playwright/test';

/** Leaves a phone's calls to one endpoint unanswered, then fails them, then lets them through. */
export function heldCall(endpoint) {
  const address = new RegExp(`:\\d+${endpoint.path.replace(':id', '[\\w-]+')}(\\?|$)`);
  let isMade = false;
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));

  async function answer(call) {
    isMade = true;
    await failing;
    await call.fulfill({ status: 500 });
  }

  return {
    hold: (page) => page.route(address, answer),
    untilMade: () => expect.poll(() => isMade).toBe(true),
    fail,
    release: (page) => page.unroute(address),
  };
}
