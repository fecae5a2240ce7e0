/** An expected failure. `message` is for developers; `code` selects the text that users see. */
export class CodedError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof CodedError && error.code === code;
}
