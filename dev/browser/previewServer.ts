import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { LOOPBACK_HOST } from '../emulators/addresses';
import { ROOT_DIRECTORY } from '../emulators/paths';
import type { RunningService } from '../emulators/service';
import { ports } from '../ports';

// vite.config.mts imports project modules, so it needs Vite's default,
// bundling config loader. This turns off the notice about the native loader.
export const VITE_ENVIRONMENT = { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' };

export async function startPreviewServer(): Promise<RunningService> {
  Object.assign(process.env, VITE_ENVIRONMENT);
  const { createServer: createViteServer } = await import('vite');
  const server = createServer();
  const vite = await createViteServer({
    configFile: path.join(ROOT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'warn',
    // Outside middleware mode, Vite exits the process on SIGTERM, before the
    // emulators have saved their data.
    server: { middlewareMode: true, ws: { server } },
  });
  server.on('request', vite.middlewares);
  await once(server.listen(ports.preview, LOOPBACK_HOST), 'listening');
  return {
    async stop() {
      await vite.close();
      server.close();
      server.closeAllConnections();
    },
  };
}
