// Runs a command and sends it one SIGINT when this process's stdin closes.
// The pipe closes however the parent ends, so even a SIGKILL leaves no orphan.
const { spawn } = require('node:child_process');

const [command, ...args] = process.argv.slice(2);
const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'] });

child.on('exit', exitCode => process.exit(exitCode ?? 1));
process.stdin.on('close', () => child.kill('SIGINT')).resume();
