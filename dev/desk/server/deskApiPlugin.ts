import express from 'express';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { DESK_API_PATH } from '../contract';
import { deskOperations } from './deskOperations';

function mountDeskApi(server: ViteDevServer | PreviewServer): void {
  const api = express();
  // Requiring JSON forces a CORS preflight, so other sites cannot post here.
  api.use((request, response, next) =>
    request.is('json') ? next() : response.sendStatus(415),
  );
  api.use(express.json());
  for (const [name, runOperation] of Object.entries(deskOperations)) {
    api.post(`/${name}`, async (request, response) => {
      try {
        response.json({ result: await runOperation(request.body) });
      } catch (error) {
        response.status(500).json({ message: (error as Error).message });
      }
    });
  }
  server.middlewares.use(DESK_API_PATH, api);
}

export function createDeskApiPlugin(): Plugin {
  return {
    name: 'bank-desk-api',
    configureServer: mountDeskApi,
    configurePreviewServer: mountDeskApi,
  };
}
