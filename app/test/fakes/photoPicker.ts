// SEAM
export const fakePhotoPicker = () => ({});
