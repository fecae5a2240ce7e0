/** Runs every check, prints one line for each, and sets a failing exit code if any throws. */
export async function runChecks(checks: Record<string, () => void | Promise<void>>): Promise<void> {
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}
