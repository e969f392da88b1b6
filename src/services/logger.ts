/** Records failures that the app recovers from. Nothing leaves the device. */
export interface Logger {
  logError(message: string, error: unknown): void;
}

export function createConsoleLogger(): Logger {
  return { logError: (message, error) => console.warn(message, error) };
}
