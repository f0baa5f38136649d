/** The refusal that a call met, with its `status`, `code`, `message` and `fields`. */
export function refusalOf(call) {
  return call.then(
    (reply) => Promise.reject(new Error(`Expected a refusal, got ${JSON.stringify(reply)}`)),
    ({ status, code, message, fields }) => ({ status, code, message, fields }),
  );
}

/** Waits for simultaneous calls, and gives each one's outcome: `ok`, or its refusal's code. */
export function outcomesOf(calls) {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (refusal) => refusal.code,
      ),
    ),
  );
}
