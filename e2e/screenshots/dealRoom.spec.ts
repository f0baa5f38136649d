import { dealsApi } from '@naranhi/domain/deals/api';
import { directOffer, sellRequest } from '@naranhi/domain/test/builders';
import { offerOn, post, select } from '@naranhi/domain/test/steps';
import { sendMessage } from '@naranhi/server/chat/chat.actions';

import { tour } from '../support/shoot';

tour('the deal room and the inbox', async ({ market, open, t, shoot }) => {
  const owner = await market.person('consumer', { displayName: '김민지' });
  const buyer = await market.person('consumer', { displayName: '박서준' });
  const offer = await offerOn(await post(owner, sellRequest()), buyer, directOffer());
  const deal = await select(owner, offer);
  const phone = await open(owner);
  const say = async (body) => {
    await phone.type(t('deals.write'), body);
    await phone.tap(t('common.send'));
  };

  await phone.tap(/박서준/);
  await phone.sees(t('deals.noMessages'));
  await shoot(phone, 'deal-room-empty');

  await sendMessage(market.deps, buyer, {
    chatId: deal.chatId,
    body: '토요일에 집을 볼 수 있을까요?',
  });
  await say('네, 오전 열 시 이후면 언제든 괜찮아요. 주차는 지하 2층에 하시면 돼요.');
  await phone.hasCached('지하 2층');
  phone.network.cut();
  await say('도착하시면 전화 주세요.');
  await phone.sees(t('deals.notSent'));
  await shoot(phone, 'deal-room-not-sent');

  phone.network.restore();
  await phone.hasCached('도착하시면');
  await phone.tap(t('common.more'));
  await shoot(phone, 'deal-room-menu');
  await phone.tap(t('common.close'));

  await buyer.call(dealsApi.cancel, { id: deal.id, body: { reason: '대출 한도가 줄었어요.' } });
  await phone.sees(t('deals.repost'));
  await shoot(phone, 'deal-room-cancelled');

  await phone.tap(t('common.back'));
  await phone.tap(new RegExp(`^${t('inbox.title')}`));
  await phone.sees(t('notices.offer_received.title'));
  await shoot(phone, 'inbox');
});
