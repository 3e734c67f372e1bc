/** The database was written by a later version of the app. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database schema version ${storedVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}
