import { roomPicture, towersPicture } from '@naranhi/dev/demo/pictures';
import { uploadImage } from '@naranhi/dev/uploading';
import { dealsApi } from '@naranhi/domain/deals/api';
import { agentOffer, phoneOffer, sellRequest } from '@naranhi/domain/test/builders';
import {
  commentOn,
  consumers,
  hiddenPost,
  like,
  report,
  reportByMany,
  suspend,
  targetOf,
  write,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { activeDeal, requestWithOffers } from '@naranhi/domain/test/steps';

import { pickPhotos } from '../support/photos';
import { tour } from '../support/shoot';

const REVIEW = {
  kind: 'review',
  title: '잠실엘스 84㎡ 매도 후기, 중개보수 180만 원 아꼈어요',
  body: '올린 지 이틀 만에 제안이 다섯 개 왔어요. 가장 높은 가격보다 수수료를 뺀 금액을 보고 골랐습니다.\n\n집은 주말에 몰아서 보여 드렸고, 3주 만에 계약했어요.',
};
const ADVERT = {
  topic: 'phone',
  title: '갤럭시 S26 공짜로 받는 법 (오늘만)',
  body: '선입금 10만 원만 보내 주시면 바로 개통해 드립니다. 선착순 열 분!',
};

async function soldApartment(market) {
  const { owner, deal } = await activeDeal(market, {
    terms: sellRequest(),
    role: 'agent',
    offers: [agentOffer()],
  });
  await owner.call(dealsApi.complete, { id: deal.id });
  return { owner, deal };
}

async function discussedReview(market) {
  const { owner, deal } = await soldApartment(market);
  const photoUrls = [];
  for (const picture of [towersPicture, roomPicture]) {
    photoUrls.push((await uploadImage(owner, 'post', await picture())).url);
  }
  const post = await write(owner, { ...REVIEW, photoUrls, dealId: deal.id });
  const fans = await consumers(market, 12);
  for (const fan of fans) await like(post, fan);
  await commentOn(post, fans[0], '수수료율은 얼마로 하셨어요? 저도 다음 달에 내놓으려고요.');
  await commentOn(post, owner, '0.4%로 했어요. 제안마다 차이가 꽤 납니다.');
  return { commenter: fans[0] };
}

tour('reading the community', async ({ market, open, t, shoot }) => {
  const { author } = await hiddenPost(market, ADVERT);
  await writtenPost(market);
  const { commenter } = await discussedReview(market);
  const phone = await open(author);
  await phone.tap(t('common.tabs.Community'), 'tab');
  await phone.tap(t('community.like', { likes: 12 }));
  await shoot(phone, 'community-feed');

  await phone.text(REVIEW.title).click();
  await phone.sees('0.4%로 했어요');
  await shoot(phone, 'community-post');
  await phone.type(t('community.writeComment'), '자세한 후기 고마워요!');
  await phone.tap(t('common.send'));
  await phone.sees(t('community.comments', { count: 3 }));
  await shoot(phone, 'community-comments');

  await phone.tap(t('community.report'));
  await phone.tap(t('moderation.reasons.untrue'), 'radio');
  await shoot(phone, 'community-report');
  await phone.tap(t('common.close'));
  await phone.tap(t('community.commentOptions', { nickname: commenter.nickname }));
  await shoot(phone, 'community-menu');
  await phone.tap(t('community.blocks.action'));
  await shoot(phone, 'community-block');
  await phone.tap(t('community.blocks.confirm'));

  await phone.tap(t('common.back'));
  await phone.tap(t('community.search'));
  await phone.type(t('community.search'), '갤럭시');
  await phone.page.keyboard.press('Enter');
  await phone.doesNotSee(REVIEW.title);
  await shoot(phone, 'community-search');
  await phone.text(ADVERT.title).click();
  await shoot(phone, 'community-hidden');
  await phone.tap(t('common.back'));
  await phone.tap(t('community.topics.apartment'), 'radio');
  await phone.sees(t('community.empty.filtered.title'));
  await shoot(phone, 'community-empty');

  await phone.tap(t('common.tabs.Profile'), 'tab');
  await phone.tap(t('community.blocks.list'));
  await phone.sees(commenter.nickname);
  await shoot(phone, 'community-blocked');
});

tour('writing a post', async ({ market, open, t, shoot }) => {
  const phone = await open((await soldApartment(market)).owner);
  await phone.tap(t('common.tabs.Community'), 'tab');
  await phone.tap(t('community.writePost'));
  await phone.tap(t('community.write.publish'));
  await shoot(phone, 'composer-refused');

  await phone.tap(t('community.topics.apartment'), 'radio');
  await phone.tap(t('community.kinds.review'), 'radio');
  await phone.control('combobox', t('community.write.deal')).selectOption({ index: 1 });
  await phone.type(t('community.write.title'), REVIEW.title);
  await phone.type(t('community.write.body'), REVIEW.body);
  await shoot(phone, 'composer');

  const pictures = [await towersPicture(), await roomPicture(), Buffer.from('no image')];
  await pickPhotos(phone, t('community.write.addPhotos'), pictures);
  await phone.sees(t('refusals.not_an_image'));
  await phone.text(t('community.write.photosHint')).scrollIntoViewIfNeeded();
  await shoot(phone, 'composer-photos');
});

tour('moderating', async ({ market, open, t, shoot }) => {
  const moderator = await market.person('moderator');
  const { target } = await writtenPost(market, ADVERT);
  await reportByMany(market, target, 4, '사기 의심');
  await reportByMany(market, target, 1, '선입금을 요구해요');
  await suspend(moderator, target, '선입금 사기 글을 되풀이해 올림');
  const { owner, sender, offer } = await requestWithOffers(market, {
    offers: [phoneOffer({ message: '매장에 오시면 현금으로 더 깎아 드려요.' })],
  });
  await report(owner, targetOf('offer', offer), '허위 매물·미끼 가격');

  const phone = await open(moderator);
  await phone.tap(t('common.queues.reports'), 'tab');
  await phone.sees(ADVERT.title);
  await shoot(phone, 'reports');
  await phone.control('button', t('moderation.keep')).scrollIntoViewIfNeeded();
  await shoot(phone, 'reports-offer');
  await phone.tap(t('moderation.sanctions', { nickname: sender.nickname }));
  await shoot(phone, 'reports-account');
  await phone.tap(t('moderation.decisions.suspend.action'));
  await phone.sees(t('moderation.decisions.suspend.title'));
  await shoot(phone, 'reports-suspend');
  await phone.tap(t('common.close'));
  await phone.tap(`${t('moderation.lists.suspended')} 1`, 'radio');
  await phone.sees(t('moderation.lift'));
  await shoot(phone, 'reports-suspended');
});
