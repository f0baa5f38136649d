import type { moderationRefusals } from '@naranhi/domain/moderation/refusals';

export const moderation: Record<keyof typeof moderationRefusals, string> = {
  cannot_report_own: '내가 올린 내용은 신고할 수 없어요.',
  cannot_suspend_staff: '담당자와 운영자 계정은 정지할 수 없어요.',
  already_reported: '이미 신고했어요.',
  reports_already_resolved: '이미 처리된 신고예요.',
  already_suspended: '이미 정지된 계정이에요.',
};
