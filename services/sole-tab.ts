/** A phone runs one copy of the app. See the web twin. */
export async function claimStorage(_onWait: () => void): Promise<void> {}
