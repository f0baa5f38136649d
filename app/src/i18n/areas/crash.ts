import { strings } from '../strings';

export const crash = strings({
  en: {
    title: 'Naranhi ran into a problem',
    detail: 'Your drafts and unsent messages are still on this phone.',
    startAgain: 'Start again',
  },
  ko: {
    title: '앱에 문제가 생겼어요',
    detail: '작성 중이던 내용과 보내지 못한 메시지는 휴대폰에 그대로 있어요.',
    startAgain: '다시 시작',
  },
});
