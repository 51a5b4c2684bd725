// Import this module before dev/ports.ts, which reads the variable on load.
import { TEST_PORT_BASE } from './addresses';

process.env.TRIBUTARY_PORT_BASE ??= String(TEST_PORT_BASE);
