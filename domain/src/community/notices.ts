export const COMMUNITY_NOTICES = [] as const;
