export const MEMBERSHIP_NOTICES = [] as const;
