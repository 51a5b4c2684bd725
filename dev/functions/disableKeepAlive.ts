import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * Adds `Connection: close` to this worker's responses. The emulator names the
 * target function over IPC and sends the request over HTTP; on a reused
 * connection the request can arrive first and run the previous function.
 */
export function disableKeepAlive(): void {
  subscribe('http.server.request.start', message => {
    const { response } = message as { response: ServerResponse };
    response.setHeader('Connection', 'close');
  });
}
