import { clientOf } from '@naranhi/dev/client';

const url = process.env.SCREEN_TEST_API_URL;
const { http } = clientOf(url);

/** The real server. All screen tests share it, so each makes its own people. */
export const market = {
  url,

  async person(role, details) {
    const { data } = await http.post('/dev/people', { role, details });
    return { ...data, ...clientOf(url, () => data.tokens.accessToken) };
  },

  async lastCodeTo(contact) {
    const { data } = await http.get('/dev/codes');
    return data.find(({ to }) => to === contact).code;
  },
};
