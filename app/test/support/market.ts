import { clientOf } from '@naranhi/dev/client';

/** The real server. Each file of tests has its own, so that files can run side by side. */
export const market = {
  url: undefined,

  async person(role, details) {
    const { data } = await clientOf(market.url).http.post('/dev/people', { role, details });
    return { ...data, ...clientOf(market.url, () => data.tokens.accessToken) };
  },

  async lastCodeTo(contact) {
    const { data } = await clientOf(market.url).http.get('/dev/codes');
    return data.find(({ to }) => to === contact).code;
  },
};

beforeAll(async () => {
  const { data } = await clientOf(process.env.SCREEN_TEST_API_URL).http.post('/markets');
  market.url = data.url;
});
