export const VERIFICATION_NOTICES = [] as const;
