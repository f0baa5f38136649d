/** Keeps back the reply to every call that the phone makes from now on. */
export async function holdReplies({ page, network }) {
  const held = [];
  const paths = [];
  // The connection check is no screen's call.
  const isCall = (url) => url.origin === network.url && url.pathname !== '/health';
  await page.route(isCall, (call) => {
    held.push(call);
    paths.push(new URL(call.request().url()).pathname.replace(/[\da-f-]{36}/, ':id'));
  });
  // A restart drops the calls that were under way.
  page.on('framenavigated', () => {
    held.length = 0;
    paths.length = 0;
  });

  return {
    /** Of every call so far, with `:id` for its id. */
    paths,
    /** Answers the calls made so far. Any that follow are held in their turn. */
    release: () => Promise.all(held.splice(0).map((call) => call.continue())),
  };
}
