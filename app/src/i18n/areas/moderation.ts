import { strings } from '../strings';

export const moderation = strings({
  en: {
    targets: { post: 'Post', comment: 'Comment', offer: 'Offer', request: 'Request' },
    reporting: {
      titles: {
        post: 'Report this post',
        comment: 'Report this comment',
        offer: 'Report this offer',
        request: 'Report this request',
      },
      detail: 'Its author may be told the reason, but never who gave it.',
      send: 'Send report',
      sent: 'Reported. A moderator will look at it.',
    },
    reasons: {
      spam: 'Spam or advertising',
      abuse: 'Abuse',
      untrue: 'False information',
      privacy: 'Personal details',
      fraud: 'Suspected fraud',
      bait: 'Fake listing or price',
      contact: 'Contact details',
    },
    lists: { reported: 'Reported', hidden: 'Hidden', suspended: 'Suspended' },
    empty: {
      reported: {
        title: 'No reports are waiting',
        detail: 'New ones appear here as they come in.',
      },
      hidden: {
        title: 'Nothing is hidden',
        detail: 'Hidden posts and comments can be restored from here.',
      },
      suspended: { title: 'Nobody is suspended', detail: 'A suspension can be lifted from here.' },
    },
    reports_one: '{{count}} report',
    reports_other: '{{count}} reports',
    moreReasons_one: '{{count}} more reason',
    moreReasons_other: '{{count}} more reasons',
    ended: 'Ended',
    keep: 'Keep',
    restore: 'Restore',
    uphold: 'Uphold',
    sanctions: 'Act on the account of {{nickname}}',
    decisions: {
      post: {
        action: 'Hide',
        title: 'Hide this post?',
        detail: 'Only its author and moderators will see it. The author is told your reason.',
      },
      comment: {
        action: 'Hide',
        title: 'Hide this comment?',
        detail: 'It stays under the post for its author only, who is told your reason.',
      },
      offer: {
        action: 'Withdraw',
        title: 'Withdraw this offer?',
        detail: 'If it is still live, it is withdrawn and its sender is told your reason.',
      },
      request: {
        action: 'Close request',
        title: 'Close this request?',
        detail: 'If it is still open, its offers are declined and its owner is told your reason.',
      },
      revoke: {
        action: 'Revoke verification',
        title: 'Revoke this verification?',
        detail: 'Their live offers are withdrawn. They are told your reason, and can apply again.',
      },
      suspend: {
        action: 'Suspend account',
        title: 'Suspend this account?',
        detail:
          'Its offers are withdrawn, its requests are closed, and it cannot sign in. Only moderators see the reason.',
      },
    },
    outcomes: {
      keep: 'It stays, and its reports are dismissed.',
      restore: 'Everyone can see it again.',
      uphold: 'The reports are upheld.',
      revoke: 'The verification is revoked.',
      suspend: 'The account is suspended.',
    },
    lift: 'Lift suspension',
    liftDetail: 'They will be able to sign in again. Their requests and offers do not come back.',
  },
  ko: {
    targets: { post: '게시글', comment: '댓글', offer: '제안', request: '요청' },
    reporting: {
      titles: {
        post: '게시글 신고',
        comment: '댓글 신고',
        offer: '제안 신고',
        request: '요청 신고',
      },
      detail: '사유는 작성자에게 전달될 수 있지만, 누가 신고했는지는 알리지 않아요.',
      send: '신고하기',
      sent: '신고했어요. 운영자가 확인할게요.',
    },
    reasons: {
      spam: '스팸·광고',
      abuse: '욕설·비방',
      untrue: '허위 정보',
      privacy: '개인정보 노출',
      fraud: '사기 의심',
      bait: '허위 매물·미끼 가격',
      contact: '외부 연락 유도',
    },
    lists: { reported: '처리 대기', hidden: '숨김', suspended: '이용 정지' },
    empty: {
      reported: { title: '처리할 신고가 없어요', detail: '새 신고가 들어오면 여기에 보여요.' },
      hidden: { title: '숨긴 글이 없어요', detail: '숨긴 글과 댓글은 여기서 복구할 수 있어요.' },
      suspended: { title: '정지된 계정이 없어요', detail: '이용 정지는 여기서 해제할 수 있어요.' },
    },
    reports_other: '신고 {{count}}건',
    moreReasons_other: '사유 {{count}}개 더 보기',
    ended: '종료됨',
    keep: '문제없음',
    restore: '복구',
    uphold: '신고 인정',
    sanctions: '{{nickname}} 님 계정 조치',
    decisions: {
      post: {
        action: '숨기기',
        title: '게시글을 숨길까요?',
        detail: '작성자와 운영자만 볼 수 있게 돼요. 사유는 작성자에게 전달돼요.',
      },
      comment: {
        action: '숨기기',
        title: '댓글을 숨길까요?',
        detail: '게시글에서는 댓글 작성자에게만 보여요. 사유는 작성자에게 전달돼요.',
      },
      offer: {
        action: '제안 철회',
        title: '제안을 철회할까요?',
        detail: '대기 중인 제안이면 철회되고, 보낸 사람에게 사유가 전달돼요.',
      },
      request: {
        action: '요청 마감',
        title: '요청을 마감할까요?',
        detail: '모집 중인 요청이면 받은 제안은 미선택 처리되고, 작성자에게 사유가 전달돼요.',
      },
      revoke: {
        action: '인증 취소',
        title: '인증을 취소할까요?',
        detail: '대기 중인 제안이 철회돼요. 사유가 전달되고, 다시 신청할 수 있어요.',
      },
      suspend: {
        action: '이용 정지',
        title: '계정을 정지할까요?',
        detail:
          '제안은 철회되고 요청은 마감되며, 로그인할 수 없게 돼요. 사유는 운영자만 볼 수 있어요.',
      },
    },
    outcomes: {
      keep: '신고를 기각하고 그대로 뒀어요.',
      restore: '다시 모두에게 보여요.',
      uphold: '신고를 처리했어요.',
      revoke: '인증을 취소했어요.',
      suspend: '계정을 정지했어요.',
    },
    lift: '정지 해제',
    liftDetail: '다시 로그인할 수 있게 돼요. 마감된 요청과 철회된 제안은 돌아오지 않아요.',
  },
});
