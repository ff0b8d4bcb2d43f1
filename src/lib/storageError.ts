export type StorageErrorCode =
  'unreadableDatabase' | 'newerSchema' | 'recordNotFound' | 'invalidRecord' | 'runLimitExceeded';

/** Thrown by the storage layer. Screens select user-facing text by `code`. */
export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}
