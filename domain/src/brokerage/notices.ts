export const BROKERAGE_NOTICES = [] as const;
