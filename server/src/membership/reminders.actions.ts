// SEAM
export async function remindOfPlusEnding(): Promise<void> {}
