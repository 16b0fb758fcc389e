/** A reason that the app cannot start, in words for the adult who must deal with it. */
export class StartupError extends Error {}
