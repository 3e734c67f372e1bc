import type { IssueDetail, ValidationIssue } from './types';

export function createError(detail: IssueDetail, entryId: string | null = null): ValidationIssue {
  return { ...detail, severity: 'error', entryId };
}

export function createWarning(detail: IssueDetail, entryId: string | null = null): ValidationIssue {
  return { ...detail, severity: 'warning', entryId };
}

export function getErrors(issues: ValidationIssue[]): ValidationIssue[] {
  return issues.filter((issue) => issue.severity === 'error');
}

export function getWarnings(issues: ValidationIssue[]): ValidationIssue[] {
  return issues.filter((issue) => issue.severity === 'warning');
}

/** Identifies the same violation across evaluations of a list. */
export function getIssueKey({ code, params, entryId }: ValidationIssue): string {
  if ('archetype' in params) return `${code}/${params.archetype}`;
  if ('profileId' in params) return `${code}/${params.profileId}`;
  if ('option' in params) {
    return `${code}/${entryId}/${params.reason}/${params.option.kind}/${params.option.id}`;
  }
  if ('reason' in params) return `${code}/${entryId}/${params.reason}`;
  return code;
}

/** Returns the distance from the violated limit, or 1 for an issue that has no measured value. */
export function getIssueMagnitude({ params }: ValidationIssue): number {
  return 'count' in params && 'limit' in params ? Math.abs(params.count - params.limit) : 1;
}

export function hasEntryError(issues: ValidationIssue[], entryId: string): boolean {
  return issues.some((issue) => issue.entryId === entryId && issue.severity === 'error');
}
