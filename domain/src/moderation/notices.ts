export const MODERATION_NOTICES = [] as const;
