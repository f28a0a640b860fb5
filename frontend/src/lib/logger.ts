type LogContext = Record<string, unknown>;

/** The app's only writer to the device log. `context` must hold no token or password. */
export const logger = {
  warn(message: string, context: LogContext = {}): void {
    console.warn(message, context);
  },
  error(message: string, context: LogContext = {}): void {
    console.error(message, context);
  },
};
