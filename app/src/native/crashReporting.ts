import { getErrorCode } from '@drehpunkt/domain';
import * as Sentry from '@sentry/react-native';

const EMAIL_PATTERN = /[^\s@"'<]+@[\w-]+(\.[\w-]+)+/g;
/** Three decimals of a degree locate a person to about 100 m. */
const COORDINATE_PATTERN = /\b\d{1,3}\.\d{3,}\b/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(EMAIL_PATTERN, '<email>').replace(COORDINATE_PATTERN, '<coordinate>');
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) exception.value = redactText(exception.value);
  return { ...event, message: redactText(event.message), user: undefined, request: undefined, extra: undefined };
}

export function startCrashReporting(dsn: string): void {
  // Breadcrumbs would record console output, request URLs and the labels of touched controls.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
}

export function reportError(error: unknown): void {
  if (getErrorCode(error) !== 'offline') Sentry.captureException(error);
}
