/** Long work that yields wherever it may be paused, so that its caller can let the screen draw. */
export type Work<Result> = Generator<void, Result, void>;
