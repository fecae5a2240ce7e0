// Defined by the Jest environment.
declare function setProcessTimeZone(timeZone: string | null): void;

/** Sets an IANA time zone until the end of the test file. Null restores the original zone. */
export function setTimeZone(timeZone: string | null): void {
  setProcessTimeZone(timeZone);
}
