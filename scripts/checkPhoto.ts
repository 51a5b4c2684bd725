// Runs the app's photo check on JPEG files and prints one JSON line for each.
import { readFileSync } from 'node:fs';
import { decode } from 'jpeg-js';
import { analyzeCheckPhoto } from '../domain/checkPhoto/analyzePhoto';

function printVerdict(file: string): void {
  const image = decode(readFileSync(file), { useTArray: true });
  const startMs = performance.now();
  const verdict = analyzeCheckPhoto(image);
  const ms = Math.round(performance.now() - startMs);
  console.log(JSON.stringify({ file, ...verdict, ms }));
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s check-photo -- <JPEG file>...');
  process.exitCode = 1;
}
for (const file of files) {
  try {
    printVerdict(file);
  } catch (error) {
    console.error(`Cannot analyze ${file}: ${String(error)}`);
    process.exitCode = 1;
  }
}
