/** Receives an unexpected error that the app has recovered from. */
export type ErrorReporter = (error: unknown) => void;
