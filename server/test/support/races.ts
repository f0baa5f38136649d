/** Options for a test of a race, so that each side gets its chance to win. */
export const SEVERAL_TIMES = { repeats: 4 };
