// SEAM
export async function sendCaseReminders(): Promise<void> {}
