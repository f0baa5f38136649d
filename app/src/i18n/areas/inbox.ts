import { strings } from '../strings';

export const inbox = strings({
  en: {
    title: 'Notifications',
    bell_zero: 'Notifications',
    bell_one: 'Notifications, {{count}} unread',
    bell_other: 'Notifications, {{count}} unread',
    new: 'Unread',
    empty: 'Nothing yet',
    emptyDetail: 'Offers, selections and reminders will appear here.',
    off: 'Notifications are off, so news appears only here.',
    channel: 'Offers, deals and messages',
    newMessage: 'New message',
  },
  ko: {
    title: '알림',
    bell_zero: '알림',
    bell_other: '알림, 읽지 않은 알림 {{count}}개',
    new: '안 읽음',
    empty: '아직 알림이 없어요',
    emptyDetail: '제안, 선택 결과, 일정 알림이 여기에 모여요.',
    off: '알림이 꺼져 있어 새 소식은 여기에서만 볼 수 있어요.',
    channel: '제안, 거래, 메시지',
    newMessage: '새 메시지',
  },
});
