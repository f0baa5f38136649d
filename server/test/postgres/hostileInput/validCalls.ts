// The calls that hostile input is made from. Between them they fill in every field.
import {
  agentOffer,
  findRequest,
  inDays,
  monthly,
  movingOffer,
  movingRequest,
  phoneOffer,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { aPost } from '@naranhi/domain/test/community/steps';

const reason = 'A good reason';
const date = inDays(10);
const fee = { feeKrw: 10_000, months: 6 };
const circle = { lat: 37.51, lng: 127.08, radiusKm: 2 };

export const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

export function validCalls(endpoint, scene) {
  const id = subjects(scene)[endpoint.path.split('/')[1]]?.id;
  const calls = {
    ...accountCalls(scene),
    ...marketCalls(scene),
    ...caseCalls(scene),
    ...communityCalls(scene),
  };
  return (calls[nameOf(endpoint)] ?? [{}]).map((call) => ({ id, ...call }));
}

const subjects = (scene) => ({
  'brokerage-cases': scene.brokerageCase,
  chats: { id: scene.deal.chatId },
  comments: scene.comment,
  deals: scene.deal,
  me: scene.callers.owner,
  offers: scene.offer,
  'plus-requests': scene.plusRequest,
  posts: scene.article,
  requests: scene.search,
  suspensions: scene.suspension,
  uploads: scene.photo,
  verifications: scene.application,
});

const bodies = (...all) => all.map((body) => ({ body }));

const accountCalls = ({ proof, session: { refreshToken }, licence }) => ({
  'POST /auth/code': bodies({ phone: '010-9876-5432', language: 'en' }, { email: 'a@example.com' }),
  'POST /auth/verify': bodies(proof),
  'POST /auth/refresh': bodies({ refreshToken }),
  'POST /auth/sign-out': bodies({ refreshToken }),
  'POST /me/sign-up': bodies({
    role: 'provider',
    providerCategory: 'moving',
    displayName: '김민아',
    acceptedTerms: true,
    phone: proof.phone,
    phoneCode: proof.code,
  }),
  'PATCH /me': bodies({ displayName: '김민아', nickname: '민아' }),
  'POST /me/contact': bodies(proof),
  'POST /me/notifications/read': bodies({ upTo: `${date}T00:00:00.000Z` }),
  'POST /verifications': bodies({
    uploadId: licence.id,
    businessName: '한강',
    registrationNumber: '1',
  }),
  'POST /verifications/:id/reject': bodies({ reason }),
  'POST /plus-requests': bodies({ months: 1 }),
  'POST /plus-requests/:id/grant': bodies({ months: 1 }),
  'POST /plus-requests/:id/decline': bodies({ reason }),
});

const marketCalls = ({ phoneWanted, removal }) => ({
  'GET /requests': [{ query: circle }],
  'GET /map/pins': [{ query: { south: 37.4, north: 37.7, west: 126.8, east: 127.2 } }],
  'POST /requests': bodies(
    sellRequest({ address: '올림픽로 99' }, { autoRepost: true, repostOf: undefined }),
    phoneRequest({ preferredCarrier: 'SKT' }),
    movingRequest(),
  ),
  'PUT /requests/:id': bodies(findRequest(monthly())),
  'POST /requests/:id/offers': [
    {
      body: agentOffer({
        monthlyRentKrw: 1_500_000,
        message: '남향이에요',
        consultNotes: '주말도 돼요',
        visitTimes: [{ date, time: 'morning' }],
        proposedFlat: { complexName: '잠실엘스', areaM2: 59, floor: 3, availableDate: date },
        requestVersion: 1,
      }),
    },
    {
      id: phoneWanted.id,
      body: phoneOffer({
        carrier: 'SKT',
        planName: '5G',
        requiredPlan: fee,
        addOns: fee,
        instalmentMonths: 24,
      }),
    },
    { id: removal.id, body: movingOffer({ includes: ['packing'] }) },
  ],
  'POST /requests/:id/offers/seen': bodies({ upTo: `${date}T00:00:00.000Z` }),
  'POST /deals/:id/cancel': bodies({ reason }),
  'POST /chats/:id/read': bodies({ seq: 1 }),
});

const caseCalls = ({ brokerageCase, visit }) => ({
  'POST /deals/:id/brokerage': bodies({ quotedFeeKrw: brokerageCase.feeKrw }),
  'POST /brokerage-cases/:id/stage': bodies(
    {
      from: 'visit',
      to: 'contract',
      date: inDays(0),
      signedPriceKrw: 100_000_000,
      signedRentKrw: 1_400_000,
      balanceDate: date,
      note: '계약했어요',
    },
    { from: 'visit', to: 'cancelled', reason },
  ),
  'POST /brokerage-cases/:id/take-over': bodies({ reason }),
  'POST /brokerage-cases/:id/visits': bodies({ date, time: '10:00' }),
  'POST /brokerage-cases/:id/visit-outcome': bodies({
    at: new Date(`${visit.date}T${visit.time}+09:00`).toISOString(),
    outcome: 'called_off',
  }),
  'PUT /brokerage-cases/:id/planned-dates': bodies({
    contract: date,
    registration: date,
    done: date,
  }),
  'POST /brokerage-cases/:id/ticks': bodies({ item: 'viewing', isTicked: true }),
  'POST /brokerage-cases/:id/notes': bodies({ text: '메모', isInternal: true }),
  'GET /brokerage-cases/:id/messages': [{ query: { side: 'owner' } }],
  'POST /brokerage-cases/:id/messages': bodies({ side: 'owner', body: '안녕하세요' }),
  'POST /brokerage-cases/:id/messages/read': bodies({ side: 'owner' }),
});

const communityCalls = ({ photo, reported, hidden }) => ({
  'POST /posts': bodies(aPost({ kind: 'review', dealId: undefined })),
  'PUT /posts/:id': bodies(aPost({ photoUrls: [photo.url] })),
  'PUT /posts/:id/like': bodies({ isLiked: true }),
  'POST /posts/:id/comments': bodies({ body: '고마워요' }),
  'PUT /comments/:id': bodies({ body: '고마워요' }),
  'POST /me/blocks': bodies(reported),
  'POST /reports': bodies({ ...reported, reason }),
  'POST /moderation/uphold': bodies({ ...reported, reason }),
  'POST /moderation/dismiss': bodies(reported),
  'POST /moderation/restore': bodies(hidden),
  'POST /moderation/revoke-verification': bodies({ ...reported, reason }),
  'POST /suspensions': bodies({ ...reported, reason }),
});
