// SEAM
export const fakeCamera = () => ({});
