import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message can quote the value that caused it, so only its kind and its frames are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, code, stack = '', message } = error as NodeJS.ErrnoException;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return { type: name, code, frames: frames.map(line => line.trim()) };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
      hooks: {
        // Given an error and no message, pino would log the error's own.
        logMethod(args, method) {
          const [first, message] = args;
          method.apply(this, typeof first === 'object' && !message ? [first, 'event'] : args);
        },
      },
    },
    destination
  );
}
