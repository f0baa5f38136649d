// These search every table with SQL, so they have a PostgreSQL database of their own.
import { createThrowawayDatabase } from '@naranhi/dev/localDatabase';
import { startSandbox } from '@naranhi/dev/sandbox';
import { applyWithLicence, samplePhoto, uploadImage } from '@naranhi/dev/uploading';
import { authApi } from '@naranhi/domain/accounts/api';
import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { handOver, takeTo } from '@naranhi/domain/test/brokerageSteps';
import { agentOffer, directOffer, phoneRequest, sellRequest } from '@naranhi/domain/test/builders';
import {
  block,
  commentOn,
  like,
  report,
  write,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { askForPlus, grant } from '@naranhi/domain/test/membership/steps';
import { activeDeal, deleteAccount, offerOn, post, select } from '@naranhi/domain/test/steps';
import { verificationApi } from '@naranhi/domain/verification/api';
import { pino } from 'pino';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startSession } from '../../src/auth/sessions.actions';
import { sendMessage } from '../../src/chat/chat.actions';
import { createPool } from '../../src/database/pool';
import { postgresDatabase } from '../../src/database/postgres';

let throwaway, pool, market;

beforeAll(async () => {
  throwaway = await createThrowawayDatabase();
  pool = createPool(throwaway.url, pino({ level: 'silent' }));
  market = await startSandbox({ database: postgresDatabase(pool) });
});

afterAll(async () => {
  await market.stop();
  await pool.end();
  await throwaway.drop();
});

/** Every `table.column` and every stored file that holds any of the texts. */
async function placesHolding(...texts) {
  const places = [...market.files]
    .filter(([, bytes]) => texts.some((text) => bytes.includes(text)))
    .map(([name]) => name);
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  for (const { tablename } of tables.rows) {
    const columns = await pool.query(
      `SELECT DISTINCT field.key FROM ${tablename} AS entry, jsonb_each_text(to_jsonb(entry)) AS field
       WHERE field.value LIKE ANY ($1)`,
      [texts.map((text) => `%${text}%`)],
    );
    places.push(...columns.rows.map(({ key }) => `${tablename}.${key}`));
  }
  return places.sort();
}

const detailsOf = (person) => [person.displayName, person.nickname, person.phone, person.email];
const say = (sender, { chatId }, body) => sendMessage(market.deps, sender, { chatId, body });

async function takePartInCommunity(member) {
  const exif = { IFD0: { Artist: member.displayName } };
  const signedPhoto = await sharp(await samplePhoto())
    .withExif(exif)
    .toBuffer();
  const { url } = await uploadImage(member, 'post', signedPhoto);
  await write(member, { photoUrls: [url] });

  const { post, target } = await writtenPost(market);
  await commentOn(post, member);
  await like(post, member);
  await report(member, target);
  await block(member, target);
}

async function consumerWhoUsedEverything() {
  const member = await market.person('consumer', { nickname: '떠나는 수달' });
  const staff = await market.person('staff');
  await market.visitor.call(authApi.sendCode, { body: { email: member.email } });
  await grant(staff, await askForPlus(member));
  await takePartInCommunity(member);

  const body = phoneRequest({}, { notes: `${member.nickname}입니다` });
  await member.call(requestsApi.post, { body, idempotencyKey: member.phone });
  await offerOn(await post(member), await market.person('phone_seller'));
  await offerOn(await post(await market.person('consumer'), sellRequest()), member, directOffer());

  const flat = await post(member, sellRequest());
  const deal = await select(
    member,
    await offerOn(flat, await market.person('agent'), agentOffer()),
  );
  await say(member, deal, '안녕하세요');
  const { id } = await handOver(member, deal);
  await takeTo(staff, id, 'contract');
  await member.call(brokerageApi.write, { id, body: { side: 'owner', body: member.displayName } });
  return member;
}

async function agentWhoUsedEverything() {
  const agent = await market.person('agent', { nickname: '떠나는 까치', verification: 'pending' });
  const business = { businessName: `${agent.displayName} 공인중개사`, registrationNumber: '1' };
  const { id } = await applyWithLicence(agent, business);
  await (await market.person('moderator')).call(verificationApi.approve, { id });
  await takePartInCommunity(agent);

  const owner = await market.person('consumer');
  await offerOn(await post(owner, sellRequest()), agent, agentOffer());
  const offer = await offerOn(await post(owner, sellRequest()), agent, agentOffer());
  await say(agent, await select(owner, offer), '안녕하세요');
  return agent;
}

test("a consumer who used every feature is left only in the other party's deal", async () => {
  const member = await consumerWhoUsedEverything();

  await deleteAccount(member);

  expect(await placesHolding(...detailsOf(member))).toEqual(['deals.owner']);
});

test("an agent who used every feature is left only in the other party's deal", async () => {
  const agent = await agentWhoUsedEverything();

  await deleteAccount(agent);

  expect(await placesHolding(...detailsOf(agent))).toEqual(['deals.offerer']);
});

test('a sign-up abandoned on another phone goes with the account', async () => {
  await startSession(market.deps, 'minji@example.com');
  const member = await market.person('consumer', { email: 'minji@example.com' });

  await deleteAccount(member);

  expect(await placesHolding(member.email)).toEqual([]);
});

test('a deal keeps no contact or chat once both parties have left, even at once', async () => {
  const { owner, sender, deal } = await activeDeal(market);
  await say(owner, deal, `${owner.displayName}입니다`);

  await Promise.all([deleteAccount(owner), deleteAccount(sender)]);

  const contacts = [owner, sender].flatMap(({ displayName, phone }) => [displayName, phone]);
  expect(await placesHolding(...contacts)).toEqual([]);
});
