import { socketAuth, type CallEvents } from '@ppc/core/contract/calls';
import { contract } from '@ppc/core/contract/index';
import type { FastifyInstance } from 'fastify';
import { Server, type Socket } from 'socket.io';
import type { Context } from '../context';
import { readCallsById } from '../features/calls/read';
import type { Member } from '../handler';
import { createBatcher } from '../platform/batcher';
import type { CallChange } from '../platform/live';
import { openLiveRelay, type LiveRelay } from '../platform/liveRelay';
import { Refusal, unauthorized, unavailable } from '../refusal';
import { authenticate, authorize } from './authenticate';

const GATHER_MS = 10;
// Phones send nothing but their handshake.
const MAX_MESSAGE_BYTES = 4096;

type Silent = Record<string, never>;
type Phone = Socket<Silent, CallEvents, Silent, { workspaceId?: string }>;

async function admit(ctx: Context, phone: Phone): Promise<Member> {
  const { data: auth } = socketAuth.safeParse(phone.handshake.auth);
  if (!auth) throw unauthorized();
  const workspaceId = phone.data.workspaceId ?? auth.workspaceId ?? undefined;
  return authorize(ctx, await authenticate(ctx, auth.token), workspaceId, contract.getCall.access);
}

/** Checks every listener afresh, so that removal, sign-out and MFA expiry end an open socket. */
async function tell(ctx: Context, phones: Phone[], callIds: string[]): Promise<void> {
  let updates;
  for (const phone of phones) {
    try {
      const member = await admit(ctx, phone);
      updates ??= (await readCallsById(ctx.db, member.workspace, callIds)).map((call) =>
        contract.getCall.output.encode(call),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      phone.disconnect(true);
      continue;
    }
    for (const update of updates) phone.emit('call:update', update);
  }
}

export function mountSockets(app: FastifyInstance, ctx: Context): void {
  const io = new Server<Silent, CallEvents, Silent, Phone['data']>(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    // As with requests, the token is never a cookie, so other origins gain nothing.
    cors: { origin: '*' },
  });
  const { rooms } = io.sockets.adapter;

  io.use((phone, next) => {
    admit(ctx, phone).then(
      ({ workspace }) => {
        phone.data.workspaceId = workspace.id;
        next();
      },
      (error: unknown) => {
        const { code, message } = error instanceof Refusal ? error : unavailable();
        next(Object.assign(new Error(message), { data: { code, message } }));
      },
    );
  });
  io.on('connection', (phone) => phone.join(phone.data.workspaceId ?? []));

  const outbox = createBatcher<CallChange>(GATHER_MS, deliver, ({ stack }) =>
    ctx.log.error({ stack }, 'Live update failed'),
  );

  async function deliver(changes: CallChange[]): Promise<void> {
    const callIdsOf = new Map<string, Set<string>>();
    for (const { id, buyerWorkspaceId: room } of changes) {
      if (room) callIdsOf.set(room, (callIdsOf.get(room) ?? new Set<string>()).add(id));
    }
    for (const [room, callIds] of callIdsOf) {
      const phones = [...(rooms.get(room) ?? [])].flatMap((id) => io.sockets.sockets.get(id) ?? []);
      await tell(ctx, phones, [...callIds]);
    }
  }

  function hear(changes: CallChange[]): void {
    if (rooms.size === 0) return;
    outbox.add(changes.filter(({ buyerWorkspaceId }) => rooms.has(buyerWorkspaceId ?? '')));
  }

  let relay: LiveRelay | undefined;
  ctx.live.onCallsChanged((changes) => {
    hear(changes);
    relay?.send(changes);
  });
  app.addHook('onReady', async () => {
    if (ctx.database.kind !== 'postgres') return;
    relay = await openLiveRelay(ctx.database.pool, ctx.log, hear);
  });
  app.addHook('preClose', async () => {
    // Closing the transports, unlike a disconnect, lets phones come back by themselves.
    io.engine.close();
    await Promise.all([outbox.close(), relay?.close()]);
  });
}
