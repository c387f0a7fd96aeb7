import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import { whyDenied, type Denial, type Permission } from '@ppc/core/access/permissions';
import type { Role } from '@ppc/core/access/workspaces';
import type { Access, Endpoint } from '@ppc/core/contract/define';
import type { Selectable } from 'kysely';
import type { z } from 'zod';
import type { Context } from './context';
import type { Tables } from './db/tables';
import { forbidden } from './refusal';

export interface SignedIn {
  sessionId: string;
  userId: string;
  email: string;
  mfaVerifiedAtMs: number | null;
}

export interface Member extends SignedIn {
  membershipId: string;
  role: Role;
  workspace: Selectable<Tables['workspaces']>;
}

export interface Download {
  contentType: string;
  body: Readable | Buffer;
  /** Saves the file under this name, where the browser would otherwise show it. */
  saveAs?: string;
  status?: number;
  headers?: Record<string, string | number>;
}

export interface HttpDetails {
  headers: IncomingHttpHeaders;
  ip: string;
  /** `PUBLIC_URL`, else the address that the request came to. Never for mailed links. */
  origin: string;
  /** The unread body of an upload. */
  stream: Readable;
}

type CallerOf<A extends Access> = A extends Permission
  ? Member
  : A extends 'signedIn'
    ? SignedIn
    : null;

type Parsed<E, Part extends string> =
  E extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export interface HandlerRequest<E extends Endpoint> {
  caller: CallerOf<E['access']>;
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  http: HttpDetails;
}

type Reply<E> = E extends { download: unknown }
  ? Download
  : E extends { output: infer Schema extends z.ZodType }
    ? z.output<Schema>
    : void;

export type Handlers<Endpoints extends Record<string, Endpoint>> = {
  [N in keyof Endpoints]: (
    ctx: Context,
    request: HandlerRequest<Endpoints[N]>,
  ) => Promise<Reply<Endpoints[N]>> | Reply<Endpoints[N]>;
};

const DENIALS: Record<Denial, string> = {
  role: 'Your role does not allow this.',
  service: 'This service is not enabled for your workspace.',
  status: 'Your workspace must be approved first.',
};

/** The guard checks an endpoint's own permission; a handler calls this for any further one. */
export function demand(member: Member, permission: Permission): void {
  const denial = whyDenied(member, permission);
  if (denial) throw forbidden(DENIALS[denial]);
}
