import { CodedError } from '@snipstow/domain';

export class BackupError extends CodedError<
  | 'zipBackslashPath'
  | 'backupNotRecognized'
  | 'backupAmbiguous'
  | 'backupNewerFormat'
  | 'backupTooManyItems'
  | 'backupUnsafeImagePath'
  | 'manifestTooLarge'
  | 'manifestUnreadable'
  | 'cancelled'
> {}

export class InvalidFieldError extends CodedError<'manifestInvalidField'> {
  /** The field's location in the manifest, such as `items[3].name`. */
  readonly fieldPath: string;

  constructor(fieldPath: string, reason: string) {
    super('manifestInvalidField', `manifest field ${fieldPath} is invalid: ${reason}`);
    this.fieldPath = fieldPath;
  }
}

export class InsufficientSpaceError extends CodedError<'storageFull'> {
  readonly missingByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    super(
      'storageFull',
      `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`,
    );
    this.missingByteCount = requiredByteCount - freeByteCount;
  }
}
