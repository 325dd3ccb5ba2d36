import type { ErrorEvent } from '@sentry/react-native';

const PERSONAL_DATA_PATTERNS = [
  // An e-mail address, also URL-encoded.
  /[^\s"<>(),;:=/@]{1,64}(?:@|%40)[^\s"'<>(),;:/@]+/g,
  // A measurement by its name or by its unit.
  /(?:height|weight)\w*\W{1,4}\d+(?:[.,]\d+)?/gi,
  /\d+(?:[.,]\d+)?\s?(?:cm|kg|lbs?|ft|st)\b/gi,
];

function redactText(text: string | undefined): string | undefined {
  return (
    text &&
    PERSONAL_DATA_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text)
  );
}

/** Returns `event` without the fields that carry app data, and with its messages redacted. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    breadcrumbs: undefined,
    // Sentry copies the properties of a thrown non-Error value here.
    extra: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
