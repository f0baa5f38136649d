import type { communityRefusals } from '@naranhi/domain/community/refusals';

export const community: Record<keyof typeof communityRefusals, string> = {
  not_author: '작성자만 수정하거나 삭제할 수 있어요.',
  cannot_block_self: '나를 차단할 수는 없어요.',
  post_is_hidden: '숨김 처리된 글에는 댓글이나 좋아요를 남길 수 없어요.',
  author_deleted: '탈퇴한 계정이에요.',
  photos_unfinished: '아직 올라가지 않은 사진이 있어요. 마저 올리거나 지워 주세요.',
  deal_not_reviewable: '주제에 맞는 완료된 내 거래를 선택해 주세요.',
  deal_already_reviewed: '이미 후기를 남긴 거래예요.',
};
