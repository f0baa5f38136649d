// SEAM
export const fakeLocation = () => ({});
