import { randomInt } from 'node:crypto';

import { isEmail } from '@naranhi/domain/accounts/contact';
import { CODE_LIFETIME, CODE_RESEND_DELAY, CODE_TRIES } from '@naranhi/domain/accounts/session';
import { enforce, Refusal } from '@naranhi/domain/api/refusal';
import type { Language } from '@naranhi/domain/common/language';
import { after, HOUR, MINUTE } from '@naranhi/domain/common/time';

import type { Core, Dependencies } from '../dependencies';
import { countCall, type RateLimit, secondsToWait } from '../rateLimits/rateLimits.actions';
import { transact } from '../work';
import { codeMessage } from './codeMessage';
import type { CodeRecord } from './codes.repository';

// Korean carriers put many phones behind one address, so the tight limit goes by contact.
const CODES_BY_ADDRESS: RateLimit = { name: 'codes by address', calls: 500, per: 5 * MINUTE };
const CODES_BY_CONTACT: RateLimit = { name: 'codes by contact', calls: 10, per: HOUR };

export async function sendCode(
  deps: Dependencies,
  { contact, language, address }: { contact: string; language: Language; address: string },
): Promise<void> {
  await countCall(deps, CODES_BY_ADDRESS, address);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hashes = hashesOf(deps, contact, code);
  await storeCode(deps, contact, { ...hashes, triesLeft: CODE_TRIES, sentAt: deps.clock.now() });

  try {
    const { subject, text } = codeMessage(code, language);
    if (isEmail(contact)) await deps.mailer.send({ to: contact, subject, text });
    else await deps.smsGateway.send({ to: contact, text });
  } catch (err) {
    deps.log.error({ err }, 'code not sent');
    // A code that never arrived must not make its owner wait for the next.
    await deps.database.codes.remove(hashes.contactHash);
    throw new Refusal('code_not_sent');
  }
}

async function storeCode(deps: Dependencies, contact: string, code: CodeRecord): Promise<void> {
  const { codes } = deps.database;
  const tooRecent = after(code.sentAt, -CODE_RESEND_DELAY);
  const waitFor = ({ sentAt }: CodeRecord): Refusal =>
    new Refusal('code_just_sent', {
      seconds: secondsToWait(code.sentAt, after(sentAt, CODE_RESEND_DELAY)),
    });

  // Asking too soon sends nothing, so it must not use up the contact's codes for the hour.
  const last = await codes.lock(code.contactHash);
  if (last && last.sentAt > tooRecent) throw waitFor(last);
  await countCall(deps, CODES_BY_CONTACT, contact);
  if (!(await codes.replace(code, tooRecent))) throw waitFor(code);
}

/** Uses up the contact's code, or refuses under `field`. */
export async function redeemCode(
  deps: Dependencies,
  { contact, code, field }: { contact: string; code: string; field: string },
): Promise<void> {
  const { contactHash, codeHash } = hashesOf(deps, contact, code);
  // The refusal is thrown after the commit, or the spent try would be rolled back.
  const refusal = await transact(deps, async ({ codes, now }) => {
    const sent = await codes.lock(contactHash);
    if (!sent || sent.triesLeft === 0 || after(sent.sentAt, CODE_LIFETIME) <= now) {
      return Refusal.ofField(field, 'code_expired');
    }
    if (sent.codeHash !== codeHash) {
      await codes.spendTry(contactHash);
      return Refusal.ofField(field, 'wrong_code');
    }
    await codes.remove(contactHash);
    return null;
  });
  enforce(refusal);
}

function hashesOf(
  { secrets }: Dependencies,
  contact: string,
  code: string,
): { contactHash: string; codeHash: string } {
  return { contactHash: secrets.hash(contact), codeHash: secrets.hash(`${contact}:${code}`) };
}

export function forgetOldCodes({ database, clock }: Core): Promise<void> {
  return database.codes.removeSentBefore(after(clock.now(), -CODE_LIFETIME));
}
