/** Prints the result of the pose check for motion `id`; violations make the command fail. */
export function reportViolations(id: string, violations: string[], notes: string[] = []): void {
  console.log(`${id}: ${violations.length === 0 ? 'ok' : 'FAILED'}`);
  for (const violation of violations) console.log(`  error: ${violation}`);
  for (const note of notes) console.log(`  ${note}`);
  if (violations.length > 0) process.exitCode = 1;
}
