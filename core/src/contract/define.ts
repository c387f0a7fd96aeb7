import type { z } from 'zod';
import type { Permission } from '../access/permissions';

/** A permission means an active member of the request's workspace who holds it. */
export type Access = 'public' | 'signedIn' | 'switch' | 'signedUrl' | Permission;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media types of a streamed request body. */
  upload?: readonly string[];
  /** Filters and encodes the reply, so it holds no one-way transform. Without one: 204. */
  output?: z.ZodType;
  /** The media types of a streamed reply. */
  download?: readonly string[];
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}
