import type { Diagnostic, JsonLocation } from './types';

export function createDiagnostic(location: JsonLocation, message: string): Diagnostic {
  return { filePath: location.filePath, jsonPath: location.jsonPath, message };
}

export function formatDiagnostic({ filePath, jsonPath, message }: Diagnostic): string {
  return `${filePath} ${jsonPath}: ${message}`;
}
