import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import cors from 'cors';
import express, { type RequestHandler, Router } from 'express';
import { ProviderError } from '../../../functions/src/aggregation/provider';
import { PROVIDER_ERROR_STATUS } from './client';
import { FakeProvider, type FakeProviderOptions } from './fakeProvider';
import { createLinkPageRouter } from './linkPageRouter';
import { createEmptyState, type FakeProviderState } from './state';
import { postWebhook } from './webhooks';

const HOST = '127.0.0.1';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;
// `replaceTransactions` carries a whole history.
const MAX_BODY_SIZE = '50mb';

interface FakeProviderServerOptions extends Pick<
  FakeProviderOptions,
  'logins' | 'generateHistory'
> {
  port: number;
  webhookUrl: string;
  /** A JSON file that keeps the connections between runs. */
  stateFile?: string;
}

function loadState(stateFile: string | undefined): FakeProviderState {
  return stateFile && existsSync(stateFile)
    ? JSON.parse(readFileSync(stateFile, 'utf8'))
    : createEmptyState();
}

function saveStateAfterResponse(
  stateFile: string,
  state: FakeProviderState,
): RequestHandler {
  return (_request, response, next) => {
    response.on('finish', () => {
      mkdirSync(dirname(stateFile), { recursive: true });
      writeFileSync(stateFile, JSON.stringify(state));
    });
    next();
  };
}

function serveMethod<Body>(
  method: (body: Body) => Promise<unknown>,
): RequestHandler {
  return async (request, response) => {
    try {
      response.json({ result: await method(request.body) });
    } catch (error) {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      const { code, retryAfterMs } = error;
      response.status(PROVIDER_ERROR_STATUS).json({ code, retryAfterMs });
    }
  };
}

function createApiRouter(provider: FakeProvider): Router {
  const methods = {
    searchInstitutions: provider.searchInstitutions.bind(provider),
    startLink: provider.startLink.bind(provider),
    completeLink: provider.completeLink.bind(provider),
    listAccounts: provider.listAccounts.bind(provider),
    listTransactions: provider.listTransactions.bind(provider),
    revokeAccess: provider.revokeAccess.bind(provider),
    ...provider.controls,
  };
  // The bank desk calls the controls from the preview's origin.
  const router = Router().use(
    cors({ origin: LOOPBACK_ORIGIN_PATTERN }),
    express.json({ limit: MAX_BODY_SIZE }),
  );
  for (const [name, method] of Object.entries(methods)) {
    router.post(`/${name}`, serveMethod<never>(method));
  }
  return router;
}

export async function startFakeProviderServer({
  port,
  logins,
  generateHistory,
  webhookUrl,
  stateFile,
}: FakeProviderServerOptions): Promise<{ stop(): Promise<void> }> {
  const state = loadState(stateFile);
  const baseUrl = `http://${HOST}:${port}`;
  const provider = new FakeProvider({
    logins,
    state,
    baseUrl,
    generateHistory,
    deliverWebhook: webhook => postWebhook(webhookUrl, webhook),
  });

  const app = express();
  if (stateFile) {
    app.use(saveStateAfterResponse(stateFile, state));
  }
  app.use('/api', createApiRouter(provider));
  app.use('/link', createLinkPageRouter(provider));

  const server = app.listen(port, HOST);
  await once(server, 'listening');
  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
