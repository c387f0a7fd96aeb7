import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { unescape } from 'node:querystring';
import type { CallTracker } from './callTracker';

/** Answers Kamailio's "where next?" on loopback, in the form that kamailio.cfg reads. */
export async function startRouter(tracker: CallTracker, secret: string): Promise<Server> {
  const server = createServer((request, response) => {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== `/${secret}`) return void response.writeHead(403).end();
    // Kamailio encodes the URI's user part as it came: escaped, and with its parameters.
    const field = (name: string): string =>
      unescape(new URLSearchParams(query).get(name) ?? '').replace(/;.*|^<null>$/s, '');

    tracker.nextDial(field('call'), field('from'), field('to')).then(
      (dial) => {
        if (!dial) return response.writeHead(404).end();
        return response.end(
          [dial.uri, dial.via, dial.ringSec * 1000, dial.maxSec, dial.record].join(' '),
        );
      },
      (error: Error) => {
        console.error(`Could not route a call: ${error.message}`);
        response.writeHead(503).end();
      },
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
