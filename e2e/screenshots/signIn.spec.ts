import { tour } from '../support/shoot';

tour('signing in', async ({ open, t, shoot }) => {
  const phone = await open();
  await phone.sees(t('signIn.intro'));
  await shoot(phone, 'sign-in');

  await phone.type(t('signIn.phone'), '02-555-1234');
  await phone.tap(t('signIn.sendCode'));
  await phone.sees(t('refusals.not_a_mobile_number'));
  await shoot(phone, 'sign-in-refused');

  await phone.type(t('signIn.phone'), '010 1234 5678');
  await phone.tap(t('signIn.sendCode'));
  await phone.type(t('signIn.code'), '4829');
  await shoot(phone, 'code');

  phone.network.cut();
  await phone.type(t('signIn.code'), '482913');
  await phone.sees(t('common.offlineAction'));
  await shoot(phone, 'code-offline');
});
