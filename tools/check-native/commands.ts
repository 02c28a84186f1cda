import { execFileSync } from 'node:child_process';

/** Returns what the command printed. A failure's message carries its error output. */
export function run(
  program: string,
  args: string[],
  env: Record<string, string> = {}
): string {
  return execFileSync(program, args, {
    env: { ...process.env, CI: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runExpo(args: string[], env?: Record<string, string>): string {
  return run(process.execPath, ['tools/expo.mjs', ...args], env);
}
