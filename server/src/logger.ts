import { pino, type DestinationStream, type Level, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  responseCode?: number;
  stackFrames?: string[];
  cause?: SerializedError;
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: serializeError } },
    destination,
  );
}

/** Omits the message: PostgreSQL and SMTP errors quote values, such as the recipient. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };

  const { code, responseCode } = error as Partial<SerializedError>;
  return {
    type: error.constructor.name,
    code,
    responseCode,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
