import type { FeedbackDiagnostics } from './types';

/** Builds the device summary, both for the form's preview and for the message. */
export function buildDiagnostics(appInfo: {
  version: string;
  edition: string;
  operatingSystem: string;
}): FeedbackDiagnostics {
  const { version, edition, operatingSystem } = appInfo;
  return { appVersion: version, edition, operatingSystem };
}
