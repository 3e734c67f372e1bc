/** The part of a list that failed validation, in the terms of the error message. */
export type InvalidField = 'name' | 'notes' | 'pointsBudget' | 'entryCount' | 'entries' | 'other';

export type TransferErrorCode =
  | 'linkMissing'
  | 'linkTruncated'
  | 'linkDamaged'
  | 'linkTooLarge'
  | 'fileUnreadable'
  | 'fileEmpty'
  | 'fileNotBackup'
  | 'fileDamaged'
  | 'fileTooLarge'
  | 'tooManyLists'
  | 'newerVersion';

export type TransferError =
  | { code: TransferErrorCode }
  /** `listIndex` is the list's index in a backup, and null for a share link. */
  | { code: 'invalidList'; field: InvalidField; listIndex: number | null };

export type TransferResult<Value> =
  { success: true; data: Value } | { success: false; error: TransferError };
