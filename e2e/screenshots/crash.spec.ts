import { tour } from '../support/shoot';

tour('an error while drawing', async ({ market, open, t, shoot }) => {
  const phone = await open(await market.person('consumer'));
  const unreadable = { items: [null], nextCursor: null };
  await phone.page.route(/\/posts(\?|$)/, (route) => route.fulfill({ json: unreadable }));

  await phone.page.getByRole('tab', { name: t('common.tabs.Community') }).click();
  await phone.sees(t('crash.title'));
  await shoot(phone, 'crash');
});
