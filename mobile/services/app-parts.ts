/** A phone's app is installed whole. */
export async function fetchRemainingParts(): Promise<void> {}
