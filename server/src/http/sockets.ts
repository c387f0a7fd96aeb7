import { socketAuth, type CallEvents } from '@ppc/core/contract/calls';
import { contract } from '@ppc/core/contract/index';
import type { FastifyInstance } from 'fastify';
import { Server, type Socket } from 'socket.io';
import type { Context } from '../context';
import { readCallsById, type Buyer } from '../features/calls/read';
import { createBatcher } from '../platform/batcher';
import type { CallChange } from '../platform/live';
import { openLiveRelay, type LiveRelay } from '../platform/liveRelay';
import { groupBy } from '../platform/maps';
import { Refusal, unauthorized, unavailable } from '../refusal';
import { authenticate, authorize, readSignIns } from './authenticate';

const GATHER_MS = 40;
// Phones send nothing but their handshake.
const MAX_MESSAGE_BYTES = 4096;

type Silent = Record<string, never>;
type Phone = Socket<Silent, CallEvents, Silent, { token: string; workspaceId: string }>;

const { access, output } = contract.getCall;

async function admit(ctx: Context, phone: Phone): Promise<void> {
  const { data: auth } = socketAuth.safeParse(phone.handshake.auth);
  if (!auth) throw unauthorized();
  const signIn = await authenticate(ctx, auth.token);
  const { workspace } = authorize(ctx, signIn, auth.workspaceId ?? undefined, access);
  phone.data = { token: auth.token, workspaceId: workspace.id };
}

/** Checks every listener afresh, so that removal, sign-out and MFA expiry end an open socket. */
async function tell(ctx: Context, phones: Phone[], callIds: string[]): Promise<void> {
  const signInOf = await readSignIns(
    ctx,
    phones.map(({ data }) => data.token),
  );
  const buyers: Buyer[] = [];
  const admitted = phones.filter((phone) => {
    try {
      const { token, workspaceId } = phone.data;
      buyers.push(authorize(ctx, signInOf(token), workspaceId, access).workspace);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      phone.disconnect(true);
      return false;
    }
  });
  const phonesOf = groupBy(admitted, ({ data }) => data.workspaceId);
  for (const call of await readCallsById(ctx.db, buyers, callIds)) {
    const update = output.encode(call);
    for (const phone of phonesOf.get(call.buyerWorkspaceId) ?? [])
      phone.emit('call:update', update);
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
      () => next(),
      (error: unknown) => {
        const { code, message } = error instanceof Refusal ? error : unavailable();
        next(Object.assign(new Error(message), { data: { code, message } }));
      },
    );
  });
  io.on('connection', (phone) => phone.join(phone.data.workspaceId));

  const outbox = createBatcher<CallChange>(GATHER_MS, deliver, ({ stack }) =>
    ctx.log.error({ stack }, 'Live update failed'),
  );

  function deliver(changes: CallChange[]): Promise<void> {
    const phones = [...new Set(changes.map(({ buyerWorkspaceId }) => buyerWorkspaceId ?? ''))]
      .flatMap((room) => [...(rooms.get(room) ?? [])])
      .flatMap((id) => io.sockets.sockets.get(id) ?? []);
    return tell(
      ctx,
      phones,
      changes.map(({ id }) => id),
    );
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
