// SEAM
export async function removeUnusedUploads(): Promise<void> {}
