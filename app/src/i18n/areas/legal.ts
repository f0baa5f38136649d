import { strings } from '../strings';

export const legal = strings({
  en: {
    titles: { terms: 'Terms of use', privacy: 'Privacy notice', credits: 'Map credits' },
    terms: {
      service: {
        title: 'What Naranhi is',
        body: 'You post what you want, others answer with offers, and you select one. Naranhi brings the two sides together and is not a party to their trade. Selecting an offer opens a deal room. It is not a contract, and no money passes through the app.',
      },
      account: {
        title: 'Your account',
        body: 'You must be 14 or older, and give your own name and a Korean mobile number that you control. A number or an e-mail address belongs to one account. Never pass a sign-in code to anyone.',
      },
      professionals: {
        title: 'Professionals',
        body: 'Agents, phone sellers and providers can send offers once a moderator has checked their licence or business registration. That check is of the document, and does not guarantee their work. An approval can be revoked, which withdraws their live offers.',
      },
      trading: {
        title: 'Requests and offers',
        body: 'Post only what you mean to trade, and offer only terms that you will honour. Keep phone numbers, e-mail addresses, links and messenger ids out of both. A request stays open for 14 days, and cannot be edited while it has offers.',
      },
      figures: {
        title: 'Figures are a guide',
        body: 'Totals, fees and deadlines are worked out from what people enter and from published rates. They are not legal, tax or financial advice. Check them against the contract before you sign.',
      },
      brokerage: {
        title: 'Naranhi’s brokerage',
        body: 'You may hand an apartment deal to our brokerage after seeing its quote. The fee is an estimate until the contract, when the signed price fixes it. You can cancel free of charge before the contract.',
      },
      community: {
        title: 'The community',
        body: 'What you post stays yours, and you allow Naranhi to show it to other members. Post nothing unlawful, abusive or misleading, and nobody else’s personal details. Reported content can be hidden, and an account that breaks these terms can be suspended.',
      },
      leaving: {
        title: 'Leaving',
        body: 'You can delete your account at any time from Profile. That does not end a contract that you have made with someone.',
      },
    },
    privacy: {
      collected: {
        title: 'What we keep, and why',
        body: 'Your name, mobile number and any e-mail address, to sign you in and put you in touch with the other side of a deal. Your role, membership and the time of your consent. What you write and upload: requests, offers, messages, posts, comments, likes, reports and photos. From professionals, a licence image, a business name and a registration number, to verify them.',
      },
      contacts: {
        title: 'Who sees your name and number',
        body: 'On requests and offers you are an alias, a new one for each request. Once an offer is selected, its sender and the request’s owner see each other’s name and mobile number. No other member does, and no member sees your e-mail address.',
      },
      staff: {
        title: 'What our staff see',
        body: 'Brokerage staff see aliases, the deal’s terms and what you write to them. Moderators see reported content, and the name on a verification. Only staff and moderators can open a licence image.',
      },
      community: {
        title: 'The community and photos',
        body: 'Posts and comments carry your nickname, never your name. Every uploaded photo is saved afresh, without its location, date or camera details.',
      },
      permissions: {
        title: 'Your phone',
        body: 'Your location only centres the map, and the camera only photographs a licence. The app works without either. Drafts and recently seen lists are kept on the phone until you sign out.',
      },
      others: {
        title: 'Other companies',
        body: 'A text message gateway or a mail server receives your number or e-mail address in order to deliver a code. If the app crashes, Bugsnag receives a technical report with your account’s id, and never your name, number or e-mail address. The app has no advertising.',
      },
      deletion: {
        title: 'How long we keep it',
        body: 'Until you delete your account. Your profile, licence and notifications are then erased at once, and your open requests are taken down. The other side of a deal keeps that deal and its chat, with your name and number as they were. Your posts and comments stay, as “Deleted user”. Offers that you sent or received, and brokerage records, stay under an alias.',
      },
      rights: {
        title: 'Your choices',
        body: 'In Profile you can see and change your name, nickname, number and e-mail address, or withdraw your consent by deleting the account. You may decline to agree, but Naranhi cannot then open an account for you.',
      },
    },
  },
  ko: {
    titles: { terms: '이용약관', privacy: '개인정보 처리방침', credits: '지도 출처' },
    terms: {
      service: {
        title: '나란히는 이런 서비스예요',
        body: '원하는 조건을 올리면 제안이 도착하고, 그중 하나를 선택하는 서비스예요. 나란히는 양쪽을 연결할 뿐 거래의 당사자가 아니에요. 제안을 선택하면 거래방이 열리지만 계약이 맺어지는 것은 아니며, 앱에서는 돈이 오가지 않아요.',
      },
      account: {
        title: '계정',
        body: '만 14세 이상이어야 하고, 본인의 이름과 본인이 쓰는 국내 휴대폰 번호를 입력해야 해요. 번호와 이메일은 각각 한 계정에만 쓸 수 있어요. 인증번호는 누구에게도 알려 주지 마세요.',
      },
      professionals: {
        title: '전문가 회원',
        body: '공인중개사, 휴대폰 판매자, 서비스 업체는 운영자가 자격증이나 사업자등록증을 확인한 뒤에 제안을 보낼 수 있어요. 서류를 확인하는 것이며 서비스의 품질을 보증하지는 않아요. 인증이 취소되면 대기 중인 제안은 철회돼요.',
      },
      trading: {
        title: '요청과 제안',
        body: '실제로 거래할 내용만 올리고, 지킬 수 있는 조건만 제안해 주세요. 요청과 제안에는 전화번호, 이메일, 링크, 메신저 아이디를 적을 수 없어요. 요청은 14일 동안 열려 있고, 제안이 있는 동안에는 수정할 수 없어요.',
      },
      figures: {
        title: '계산 결과는 참고용이에요',
        body: '총액, 중개보수, 기한은 입력된 내용과 공개된 요율로 계산해요. 법률, 세무, 금융 자문이 아니니 서명하기 전에 계약서와 꼭 비교해 보세요.',
      },
      brokerage: {
        title: '나란히 중개',
        body: '아파트 거래는 견적을 확인한 뒤 나란히 중개에 맡길 수 있어요. 중개보수는 계약 전까지 예상 금액이고, 계약한 가격으로 확정돼요. 계약 전에는 비용 없이 취소할 수 있어요.',
      },
      community: {
        title: '커뮤니티',
        body: '게시물의 권리는 작성자에게 있고, 나란히는 이를 다른 회원에게 보여 줄 수 있어요. 불법적이거나 모욕적이거나 사실과 다른 내용, 다른 사람의 개인정보는 올릴 수 없어요. 신고된 내용은 숨겨질 수 있고, 약관을 어긴 계정은 이용이 정지될 수 있어요.',
      },
      leaving: {
        title: '탈퇴',
        body: '내 정보에서 언제든 계정을 삭제할 수 있어요. 계정을 삭제해도 이미 맺은 계약은 그대로 유효해요.',
      },
    },
    privacy: {
      collected: {
        title: '수집하는 정보와 목적',
        body: '로그인과 거래 상대 연결을 위해 이름, 휴대폰 번호, 이메일(입력한 경우)을 보관해요. 회원 유형, 멤버십, 동의한 시각과 직접 남긴 요청, 제안, 메시지, 게시글, 댓글, 좋아요, 신고, 사진도 보관해요. 전문가 회원은 자격 확인을 위해 서류 사진, 상호, 등록번호를 받아요.',
      },
      contacts: {
        title: '이름과 번호를 보는 사람',
        body: '요청과 제안에는 요청마다 새로 만든 별칭만 보여요. 제안이 선택되면 제안한 사람과 요청한 사람이 서로의 이름과 휴대폰 번호를 보게 돼요. 다른 회원은 볼 수 없고, 이메일은 어떤 회원에게도 보이지 않아요.',
      },
      staff: {
        title: '운영진이 보는 정보',
        body: '중개 담당자는 별칭, 거래 조건, 담당자에게 보낸 메시지를 봐요. 운영자는 신고된 내용과 인증 신청자의 이름을 봐요. 자격 서류 사진은 운영진만 열 수 있어요.',
      },
      community: {
        title: '커뮤니티와 사진',
        body: '게시글과 댓글에는 이름 대신 닉네임이 보여요. 올린 사진은 위치, 촬영 일시, 카메라 정보를 지우고 새로 저장해요.',
      },
      permissions: {
        title: '휴대폰 권한과 저장',
        body: '위치는 지도의 중심을 맞출 때만, 카메라는 자격 서류를 찍을 때만 써요. 허용하지 않아도 앱을 쓸 수 있어요. 작성 중인 글과 최근에 본 목록은 로그아웃할 때까지 휴대폰에 저장돼요.',
      },
      others: {
        title: '외부 업체에 전달되는 정보',
        body: '인증번호를 보내기 위해 문자 발송 업체나 메일 서버에 번호 또는 이메일이 전달돼요. 앱에 오류가 나면 계정 ID가 담긴 기술 보고서가 Bugsnag에 전달되며 이름, 번호, 이메일은 담기지 않아요. 앱에는 광고가 없어요.',
      },
      deletion: {
        title: '보관 기간',
        body: '계정을 삭제할 때까지 보관해요. 삭제하면 프로필, 자격 서류, 알림은 바로 지워지고 진행 중인 요청은 내려가요. 거래 상대에게는 당시의 이름과 번호가 담긴 거래 기록과 대화가 남아요. 게시글과 댓글은 ‘탈퇴한 사용자’로, 주고받은 제안과 중개 기록은 별칭으로 남아요.',
      },
      rights: {
        title: '이용자의 권리',
        body: '내 정보에서 이름, 닉네임, 번호, 이메일을 확인하고 바꿀 수 있고, 계정을 삭제해 동의를 철회할 수 있어요. 동의하지 않을 수 있지만, 그 경우에는 가입할 수 없어요.',
      },
    },
  },
});
