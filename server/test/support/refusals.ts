/** The refusal that a call met, with its `status`, `code`, `message` and `fields`. */
export function refusalOf(call) {
  return call.then((reply) => {
    throw new Error(`Expected a refusal, got ${JSON.stringify(reply)}`);
  }, asRefusal);
}

/** Waits for simultaneous calls, and gives each one's outcome: `ok`, or its refusal's code. */
export function outcomesOf(calls) {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (error) => asRefusal(error).code,
      ),
    ),
  );
}

/** Any other error, such as a slip in the test or a leaked key, must not pass as a refusal. */
function asRefusal(error) {
  const { status, code, message, fields } = error;
  if (status === undefined) throw error;
  return { status, code, message, fields };
}
