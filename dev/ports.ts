import { DEV_PORT_BASE, getPorts } from './emulators/addresses';

const MIN_PORT_BASE = 1024;
const MAX_PORT_BASE = 65_500;

function readPortBase(): number {
  const value = process.env.TRIBUTARY_PORT_BASE ?? DEV_PORT_BASE;
  const base = Number(value);
  if (!Number.isInteger(base) || base < MIN_PORT_BASE || base > MAX_PORT_BASE) {
    throw new Error(
      `TRIBUTARY_PORT_BASE must be an integer from ${MIN_PORT_BASE} to ${MAX_PORT_BASE}, received "${value}"`,
    );
  }
  return base;
}

export const portBase = readPortBase();
export const ports = getPorts(portBase);
