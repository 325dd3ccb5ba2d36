import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';

import { resolvePackagePath } from '../../src/paths.js';

/** Runs an entry point as a process of its own. */
export function spawnEntry(entryPath: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: resolvePackagePath('.'),
    env: { ...process.env, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  async function waitForPort() {
    const portPattern = /(?:"port":|localhost:)(\d+)/;
    await expect.poll(() => output.stdout, { timeout: 60_000 }).toMatch(portPattern);
    return Number(output.stdout.match(portPattern)![1]);
  }

  return { child, output, exitCode, waitForPort };
}
