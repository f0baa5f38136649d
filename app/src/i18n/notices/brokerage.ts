import type { BROKERAGE_NOTICES } from '@naranhi/domain/brokerage/notices';

import type { NoticeTexts } from './noticeTexts';

const STAGE = '$t(brokerage.stages.{{stage}})';
const TASK = '$t(brokerage.tasks.{{task}}.name)';

export const brokerage: NoticeTexts<typeof BROKERAGE_NOTICES> = {
  en: {
    case_opened: {
      title: 'Handed to platform brokerage',
      body: 'Naranhi now handles the deal for {{subject}}. You can follow each stage.',
    },
    case_replaces_agent: {
      title: 'Handed to platform brokerage',
      body: 'Your client asked Naranhi to handle {{subject}} in your place.',
    },
    case_waiting: { title: 'A case is waiting', body: 'Nobody holds the case for {{subject}}.' },
    case_assigned: {
      title: 'Staff have taken your case',
      body: '{{alias}} now handles {{subject}}.',
    },
    case_taken_over: {
      title: 'Case taken over',
      body: '{{alias}} took {{subject}} over from you.',
    },
    case_advanced: {
      title: 'Your case has moved on',
      body: `{{subject}} reached ${STAGE} on {{date}}.`,
    },
    case_stepped_back: {
      title: 'Your case went back a stage',
      body: `{{subject}} is at ${STAGE} again.`,
    },
    case_done: { title: 'Brokerage done', body: 'The deal for {{subject}} is completed.' },
    case_cancelled: {
      title: 'Brokerage cancelled',
      body: 'The case for {{subject}} was cancelled.',
    },
    case_planned: { title: 'Planned dates changed', body: 'See the new plan for {{subject}}.' },
    case_note: { title: 'New staff note', body: '{{alias}} wrote a note on {{subject}}.' },
    case_message: { title: 'New message', body: '{{alias}} wrote about {{subject}}.' },
    case_party_left: {
      title: 'A party has left',
      body: '{{alias}} deleted their account during the case for {{subject}}.',
    },
    visit_scheduled: { title: 'Visit scheduled', body: '{{subject}}: {{at}}.' },
    visit_called_off: {
      title: 'Visit called off',
      body: 'The visit to {{subject}} on {{at}} is off.',
    },
    visit_reminder: { title: 'A visit is coming up', body: '{{subject}}: {{at}}.' },
    deadline_reminder: { title: 'A deadline is near', body: `{{subject}}: ${TASK} by {{date}}.` },
  },
  ko: {
    case_opened: {
      title: '나란히 중개가 시작됐어요',
      body: '{{subject}} 거래의 진행 단계를 확인할 수 있어요.',
    },
    case_replaces_agent: {
      title: '나란히 중개로 넘어갔어요',
      body: '고객 요청으로 {{subject}} 거래는 나란히가 대신 중개해요.',
    },
    case_waiting: { title: '담당자가 필요해요', body: '{{subject}} 건에 담당자가 없어요.' },
    case_assigned: { title: '담당자가 정해졌어요', body: '{{subject}}: {{alias}} 님이 맡았어요.' },
    case_taken_over: {
      title: '담당자가 바뀌었어요',
      body: '{{subject}}: {{alias}} 님이 인계받았어요.',
    },
    case_advanced: {
      title: '다음 단계로 넘어갔어요',
      body: `{{subject}} 거래가 {{date}}에 ${STAGE} 단계로 넘어갔어요.`,
    },
    case_stepped_back: {
      title: '이전 단계로 돌아갔어요',
      body: `{{subject}}: 다시 ${STAGE} 단계예요.`,
    },
    case_done: { title: '중개 완료', body: '{{subject}} 거래가 완료됐어요.' },
    case_cancelled: { title: '중개 취소', body: '{{subject}} 중개가 취소됐어요.' },
    case_planned: {
      title: '예정일이 바뀌었어요',
      body: '{{subject}} 거래의 새 일정을 확인하세요.',
    },
    case_note: { title: '새 담당자 메모', body: '{{subject}}: {{alias}} 님이 메모를 남겼어요.' },
    case_message: { title: '새 메시지', body: '{{subject}}: {{alias}} 님이 메시지를 보냈어요.' },
    case_party_left: {
      title: '거래 당사자 탈퇴',
      body: '{{subject}}: {{alias}} 님이 중개 도중 탈퇴했어요.',
    },
    visit_scheduled: { title: '방문 일정이 잡혔어요', body: '{{subject}}: {{at}}' },
    visit_called_off: { title: '방문 취소', body: '{{subject}}: {{at}} 방문이 취소됐어요.' },
    visit_reminder: { title: '곧 방문 일정이 있어요', body: '{{subject}}: {{at}}' },
    deadline_reminder: {
      title: '기한이 다가와요',
      body: `{{subject}}: ${TASK}, {{date}}까지예요.`,
    },
  },
};
