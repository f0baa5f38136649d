// These tests call as an outside client does: paths and bodies are written out and nothing comes
// from the endpoint declarations, so renaming a fixed route or field fails here.
import { expect } from 'vitest';

/** The body of a reply that has to succeed. */
export async function bodyOf(call) {
  const { status, data } = await call;
  expect(status, JSON.stringify(data)).toBeLessThan(300);
  return data;
}
