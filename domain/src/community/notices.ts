export const COMMUNITY_NOTICES = ['post_commented'] as const;
