import type { Language } from '@naranhi/domain/common/language';

import { brokerage } from './areas/brokerage';
import { browse } from './areas/browse';
import { common } from './areas/common';
import { community } from './areas/community';
import { compare } from './areas/compare';
import { crash } from './areas/crash';
import { deals } from './areas/deals';
import { home } from './areas/home';
import { inbox } from './areas/inbox';
import { legal } from './areas/legal';
import { market } from './areas/market';
import { matches } from './areas/matches';
import { membership } from './areas/membership';
import { moderation } from './areas/moderation';
import { offers } from './areas/offers';
import { photos } from './areas/photos';
import { places } from './areas/places';
import { profile } from './areas/profile';
import { requestDetail } from './areas/requestDetail';
import { requests } from './areas/requests';
import { signIn } from './areas/signIn';
import { signUp } from './areas/signUp';
import { verification } from './areas/verification';
import { notices } from './notices/notices';
import { refusals } from './refusals/refusals';

const AREAS = {
  brokerage,
  browse,
  common,
  community,
  compare,
  crash,
  deals,
  home,
  inbox,
  legal,
  market,
  matches,
  membership,
  moderation,
  notices,
  offers,
  photos,
  places,
  profile,
  refusals,
  requestDetail,
  requests,
  signIn,
  signUp,
  verification,
};

export type Texts = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

export function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]));
}
