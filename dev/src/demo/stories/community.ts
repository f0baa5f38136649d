import { commentsApi, postsApi } from '@naranhi/domain/community/api';
import type { PostInput } from '@naranhi/domain/community/post';

import type { Person } from '../../people';
import { uploadImage } from '../../uploading';
import { inTurn } from '../inTurn';
import { roomPicture, towersPicture } from '../pictures';
import type { Town } from '../town';

interface Thread extends Pick<PostInput, 'topic' | 'kind' | 'title' | 'body'> {
  pictures?: (() => Promise<Buffer>)[];
  likes: number;
  comments: string[];
}

/** Newest first. */
const THREADS: Thread[] = [
  {
    topic: 'apartment',
    kind: 'review',
    title: '고덕 임장 다녀왔어요',
    body: '주말에 고덕역에서 상일동역까지 걸으며 세 단지를 봤어요.\n\n단지 사이가 공원으로 이어져 아이와 걷기 좋았고, 같은 단지라도 동에 따라 역까지 10분 넘게 차이가 났어요. 지도만 보지 말고 꼭 걸어 보세요.',
    pictures: [towersPicture, roomPicture],
    likes: 6,
    comments: [
      '출근 시간 5호선은 많이 붐비나요?',
      '상일동역에서 타면 앉아 갈 때도 있어요.',
      '다음 주에 가 보려던 참인데 도움이 됐어요.',
    ],
  },
  {
    topic: 'phone',
    kind: 'info',
    title: '기기값이 싸다고 싼 게 아니에요',
    body: '10만 9천 원 요금제를 여섯 달 쓰는 조건이면, 5만 5천 원 요금제를 쓰던 사람은 32만 4천 원을 더 내요. 부가서비스와 할부 이자까지 더한 24개월 비용으로 비교하세요.',
    likes: 5,
    comments: [
      '작년에 딱 이렇게 샀어요. 진작 알았으면 좋았을 텐데요.',
      '요금제 바꾸는 날을 달력에 꼭 적어 두세요.',
    ],
  },
  {
    topic: 'apartment',
    kind: 'info',
    title: '전세 계약 전에 확인한 다섯 가지',
    body: '1. 등기부등본의 소유자와 근저당\n2. 건축물대장의 위반 건축물 표시\n3. 집주인의 국세·지방세 납세증명서\n4. 보증보험에 들 수 있는지\n5. 관리비가 밀리지 않았는지\n\n등기부는 잔금 날 아침에 한 번 더 떼어 보세요.',
    likes: 7,
    comments: ['전입신고와 확정일자도 이사 당일에 하세요.', '첫 전세라 막막했는데 고맙습니다.'],
  },
  {
    topic: 'phone',
    kind: 'review',
    title: '자급제에 알뜰폰으로 1년 써 봤어요',
    body: '통신비가 한 달에 7만 원에서 2만 원대로 줄었어요. 통화 품질은 차이를 모르겠고, 고객센터 연결이 느린 건 아쉬워요.',
    likes: 3,
    comments: ['가족 결합 할인이 크면 남는 게 나을 때도 있더라고요.'],
  },
  {
    topic: 'apartment',
    kind: 'info',
    title: '중개보수 요율은 상한이에요',
    body: '요율표의 숫자는 정해진 값이 아니라 넘으면 안 되는 상한이에요. 계약서를 쓰기 전에 협의하고, 부가세가 별도인지도 물어보세요.',
    likes: 4,
    comments: [],
  },
  {
    topic: 'apartment',
    kind: 'review',
    title: '강변 아파트에서 2년 살아 보니',
    body: '저녁마다 한강을 걷는 건 정말 좋아요. 다만 큰길 쪽 동은 창문을 열어 두기 어려우니, 집을 볼 때 꼭 창을 열고 소리를 들어 보세요.',
    pictures: [towersPicture],
    likes: 2,
    comments: ['겨울에 강바람은 어떤가요?'],
  },
  {
    topic: 'phone',
    kind: 'info',
    title: '번호이동 전에 위약금부터 조회하세요',
    body: '쓰던 통신사 앱에서 남은 약정과 할부금을 볼 수 있어요. 저는 두 달 기다렸다가 옮겨서 위약금을 아꼈어요.',
    likes: 0,
    comments: [],
  },
];

async function publish(
  town: Town,
  thread: Thread,
  author: Person,
  readers: Person[],
): Promise<void> {
  const { pictures = [], likes, comments, ...words } = thread;
  const photoUrls: string[] = [];
  for (const draw of pictures) {
    const { url } = await uploadImage(author, 'post', await draw());
    photoUrls.push(url);
  }
  const { id } = await author.call(postsApi.write, { body: { ...words, photoUrls } });

  for (const [turn, body] of comments.entries()) {
    town.minutesLater(37);
    await inTurn(readers, turn).call(commentsApi.write, { id, body: { body } });
  }
  for (const reader of readers.slice(0, likes)) {
    await reader.call(postsApi.like, { id, body: { isLiked: true } });
  }
}

/** The feed. Reviews with a badge are written in the stories of their deals. */
export async function community(town: Town): Promise<void> {
  town.daysAgo(60, '19:00');
  const regulars = [town.consumer, town.seeker];
  while (regulars.length <= THREADS.length) regulars.push(await town.neighbour());

  for (const [turn, thread] of THREADS.entries()) {
    town.minutesAgo(190 + turn * 1530);
    const author = inTurn(regulars, turn);
    const readers = [...regulars.slice(turn + 1), ...regulars.slice(0, turn)];
    await publish(town, thread, author, readers);
  }
}
