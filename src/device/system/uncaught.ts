const KEPT = 5;
const recent: string[] = [];

/** The last few errors that nothing caught, oldest first. They stay in memory, for the self-test's report. */
export const uncaughtErrors = (): readonly string[] => recent;

/**
 * A release build quits at any uncaught error, and nobody is there to start the board again.
 * That includes a library that throws as it loads: Metro reports it here, not to the code that asked for it.
 */
export function surviveUncaughtErrors(): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown) => {
    if (recent.push(String(error).slice(0, 300)) > KEPT) recent.shift();
    report(error, false);
  });
}
