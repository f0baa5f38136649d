import type { VERIFICATION_NOTICES } from '@naranhi/domain/verification/notices';

import type { NoticeTexts } from './noticeTexts';

export const verification: NoticeTexts<typeof VERIFICATION_NOTICES> = {
  en: {
    verification_approved: { title: 'You are verified', body: 'You can send offers now.' },
    verification_rejected: {
      title: 'Your application was rejected',
      body: 'You can apply again. Reason: {{reason}}',
    },
    verification_revoked: {
      title: 'Your verification was revoked',
      body: 'Your live offers were withdrawn. Reason: {{reason}}',
    },
  },
  ko: {
    verification_approved: { title: '자격 인증이 끝났어요', body: '이제 제안을 보낼 수 있어요.' },
    verification_rejected: {
      title: '인증 신청이 반려됐어요',
      body: '다시 신청할 수 있어요. 사유: {{reason}}',
    },
    verification_revoked: {
      title: '자격 인증이 취소됐어요',
      body: '대기 중이던 제안은 철회됐어요. 사유: {{reason}}',
    },
  },
};
