import { once } from 'node:events';
import { createServer } from 'node:http';
import { ports } from '../ports';
import { LOOPBACK_HOST } from './addresses';
import type { RunningService } from './service';

/** Answers 404 to the tools' metadata and webhook requests, so none retries. */
export async function startMetadataSink(): Promise<RunningService> {
  const server = createServer((_request, response) =>
    response.writeHead(404).end(),
  );
  await once(server.listen(ports.metadataSink, LOOPBACK_HOST), 'listening');
  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
