/** A reason not to start that whoever runs the server can put right. Its message says how. */
export class StartError extends Error {}

export interface Stoppable {
  stop: () => Promise<void>;
}

export function reasonOf(error: unknown): string {
  // A host with several addresses fails once for each.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export function exitWith(error: unknown): never {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}

/** Runs a program until SIGTERM or Ctrl-C, and then lets it finish what it is doing. */
export function runUntilSignal(start: () => Promise<Stoppable>): void {
  start()
    .then(async ({ stop }) => {
      // The listeners stay on: Ctrl-C arrives twice, from the terminal and from npm.
      await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
      await stop();
      process.exit();
    })
    .catch(exitWith);
}
