import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Reads CHROMIUM_PATH, then searches PATH. Undefined makes Playwright use its own download. */
export function findChromiumPath(): string | undefined {
  const directories = String(process.env.PATH).split(delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const configuredPath = process.env.CHROMIUM_PATH as string | undefined;
  return configuredPath ?? candidatePaths.find((path) => existsSync(path));
}
