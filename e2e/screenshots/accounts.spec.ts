import { applyWithLicence } from '@naranhi/dev/uploading';
import { post } from '@naranhi/domain/test/steps';

import { newcomer } from '../support/accounts';
import { allowCamera, denyCamera, pickPhotos } from '../support/photos';
import { tour } from '../support/shoot';

tour('signing up', async ({ market, open, t, shoot }) => {
  const phone = await open(await newcomer(market, 'junho.park@example.com'));
  await phone.sees(t('signUp.aboutYou'));
  await shoot(phone, 'sign-up');

  await phone.tap(t('signUp.submit'));
  await phone.sees(t('signUp.codeNeeded'));
  await shoot(phone, 'sign-up-refused');

  await phone.type(t('signUp.name'), '박준호');
  await phone.type(t('signIn.phone'), '010-2345-6789');
  await phone.tap(t('signIn.sendCode'));
  await phone.type(t('signIn.code'), '482913');
  await shoot(phone, 'sign-up-code');

  await phone.tap(t('market.roles.provider'), 'radio');
  await phone.tap(t('market.categories.moving'), 'radio');
  await phone.scrollTo(t('signUp.role'));
  await shoot(phone, 'sign-up-role');

  await phone.scrollTo(t('verification.licence'));
  await shoot(phone, 'sign-up-licence');

  await phone.tap(t('signUp.agreeToAll'), 'checkbox');
  await phone.scrollTo(t('signUp.agreements'));
  await shoot(phone, 'sign-up-consents');

  await phone.tap(t('legal.titles.privacy'));
  await shoot(phone, 'sign-up-privacy');
});

tour('getting verified', async ({ market, open, t, shoot }) => {
  const pending = { verification: 'pending', displayName: '박준호' };
  const agent = await open(await market.person('agent', pending));
  await agent.sees(t('verification.standings.licence_missing.title'));
  await shoot(agent, 'verification-prompt');

  await agent.tap(t('verification.standings.licence_missing.action'));
  await denyCamera(agent);
  await pickPhotos(agent, t('verification.useCamera'));
  await shoot(agent, 'verification-camera-denied');

  await allowCamera(agent);
  await agent.tap(t('verification.useCamera'));
  await shoot(agent, 'verification-camera');
  await agent.tap(t('photos.shutter'));
  await agent.sees(t('verification.licence'));
  await agent.type(t('verification.businessName'), '잠실한강공인중개사사무소');
  await agent.type(t('verification.registrationNumber'), '11710-2024-00123');
  await agent.tap(t('verification.apply'));
  await agent.sees(t('verification.standings.pending.title'));
  await shoot(agent, 'verification-pending');

  const mover = { verification: 'pending', providerCategory: 'moving', displayName: '남궁서연' };
  await applyWithLicence(await market.person('provider', mover), {
    businessName: '주식회사 든든한 포장이사 서울 동남권 송파 직영점',
    registrationNumber: '214-86-01234',
  });
  const moderator = await open(await market.person('moderator'));
  await moderator.sees('214-86-01234');
  await shoot(moderator, 'verification-queue');

  await moderator.tap(`${t('verification.viewLicence')}: 잠실한강공인중개사사무소`);
  await shoot(moderator, 'verification-licence');
  await moderator.tap(t('common.close'));

  await moderator.tap(`${t('verification.reject')}: 잠실한강공인중개사사무소`);
  await moderator.type(t('common.reason'), '직인이 잘려서 보이지 않아요.');
  await shoot(moderator, 'verification-reject');
  await moderator.tap(t('verification.reject'));
  await agent.sees(t('verification.standings.rejected.detail'));
  await shoot(agent, 'verification-rejected');

  await agent.tap(t('common.back'));
  await agent.tap(t('common.tabs.Profile'), 'tab');
  await shoot(agent, 'profile-professional');
});

tour('the profile', async ({ market, open, t, shoot }) => {
  const member = await market.person('consumer', { displayName: '김민지' });
  await post(member);
  const phone = await open(member);
  await phone.tap(t('common.tabs.Profile'), 'tab');
  await phone.sees(t('deals.mine'));
  await shoot(phone, 'profile');

  await phone.scrollTo(t('profile.about'));
  await shoot(phone, 'profile-end');

  await phone.text(t('profile.language')).click();
  await shoot(phone, 'profile-language');
  await phone.tap(t('common.close'));

  await phone.text(t('profile.names')).click();
  await shoot(phone, 'profile-names');
  await phone.tap(t('common.back'));

  await phone.text(t('signIn.phone')).click();
  await phone.type(t('signIn.phone'), '010-9876-5432');
  await phone.tap(t('signIn.sendCode'));
  await phone.type(t('signIn.code'), '482913');
  await shoot(phone, 'profile-phone');
  await phone.tap(t('common.back'));

  await phone.tap(t('profile.deletion.title'));
  await shoot(phone, 'profile-delete');
});
