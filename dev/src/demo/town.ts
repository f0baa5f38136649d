import type { Deal } from '@naranhi/domain/deals/deal';
import { verificationApi } from '@naranhi/domain/verification/api';
import { sendMessage } from '@naranhi/server/chat/chat.actions';

import type { Person } from '../people';
import type { Sandbox } from '../sandbox';
import { applyWithLicence } from '../uploading';
import { type Calendar, calendarOver } from './calendar';
import { CAST, type Character, RIVALS } from './cast';
import { inTurn } from './inTurn';

type People = Record<keyof typeof CAST | keyof typeof RIVALS, Person>;

/** What every story is told with. */
export interface Town extends Calendar, People {
  /** A new consumer, for a walk-on part. */
  neighbour(): Promise<Person>;
  say(sender: Person, deal: Deal, body: string): Promise<void>;
}

const SURNAMES = [...'김이박최정강조윤장임한오서신권황안'];
const GIVEN_NAMES =
  '서준 지우 현정 민재 수빈 영호 은지 태윤 미경 지훈 다은 상우 혜진 건우 예린 성호 보람 재원 선영'.split(
    ' ',
  );

async function signUpCharacters(sandbox: Sandbox, { daysAgo }: Calendar): Promise<People> {
  const latecomers: Character[] = [CAST.newcomer, CAST.pendingAgent, CAST.rejectedSeller];
  const people: Record<string, Person> = {};
  for (const [part, character] of Object.entries<Character>({ ...CAST, ...RIVALS })) {
    const { role, business, shows: _, ...details } = character;
    daysAgo(latecomers.includes(character) ? 1 : 180, '10:20');
    const verification = business ? 'pending' : 'none';
    const person = await sandbox.person(role, { email: null, verification, ...details });
    if (business) await applyWithLicence(person, business);
    people[part] = person;
  }
  return people as People;
}

async function checkLicences({ moderator, daysAgo }: Town): Promise<void> {
  const { items: applications } = await moderator.call(verificationApi.queue);
  for (const { id, applicant } of applications) {
    if (applicant.displayName === CAST.rejectedSeller.displayName) {
      daysAgo(1, '15:40');
      const reason = '사진이 흐려서 등록번호를 읽을 수 없어요. 밝은 곳에서 다시 찍어 주세요.';
      await moderator.call(verificationApi.reject, { id, body: { reason } });
    } else if (applicant.displayName !== CAST.pendingAgent.displayName) {
      daysAgo(179, '11:00');
      await moderator.call(verificationApi.approve, { id });
    }
  }
}

/** Signs up the cast and their rivals, and has the moderator decide on their licences. */
export async function foundTown(sandbox: Sandbox): Promise<Town> {
  const calendar = calendarOver(sandbox.clock);
  let neighbours = 0;

  const town: Town = {
    ...calendar,
    ...(await signUpCharacters(sandbox, calendar)),
    neighbour() {
      neighbours += 1;
      const displayName = inTurn(SURNAMES, neighbours) + inTurn(GIVEN_NAMES, neighbours);
      return sandbox.person('consumer', { displayName, email: null });
    },
    // Chat has no HTTP route, so this calls the action that the socket calls.
    async say(sender, { chatId }, body) {
      calendar.minutesLater(4);
      await sendMessage(sandbox.deps, sender, { chatId, body });
    },
  };
  await checkLicences(town);
  return town;
}
