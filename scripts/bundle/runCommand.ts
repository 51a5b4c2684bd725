import { execFile } from 'node:child_process';

/** Resolves to stdout. A failure includes it, because codegen logs errors there. */
export function runCommand(
  command: string,
  args: string[],
  extraEnvironment: Record<string, string> = {},
): Promise<string> {
  const options = { env: { ...process.env, ...extraEnvironment } };
  return new Promise((resolve, reject) => {
    execFile(command, args, options, (error, stdout) =>
      error ? reject(new Error(error.message + stdout)) : resolve(stdout),
    );
  });
}
