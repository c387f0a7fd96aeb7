import type { Access, Endpoint } from '@ppc/core/contract/define';
import { errorReply } from '@ppc/core/contract/fields';
import { contract } from '@ppc/core/contract/index';
import { z } from 'zod';

const SECURITY: Partial<Record<Access, object[]>> = {
  public: [],
  signedUrl: [],
  switch: [{ switchKey: [] }],
  signedIn: [{ session: [] }],
};
const MEMBER_SECURITY = [{ session: [] }, { session: [], workspace: [] }];

// The wire form is the input side of a codec, in replies too.
const wireSchema = (schema: z.ZodType): z.core.JSONSchema.BaseSchema =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function content(json: z.ZodType | undefined, streamed: readonly string[] = []): object {
  if (json) return { 'application/json': { schema: wireSchema(json) } };
  return Object.fromEntries(streamed.map((mediaType) => [mediaType, {}]));
}

function parameters(place: 'path' | 'query', schema: z.ZodType | undefined): object[] {
  const { properties = {}, required = [] } = schema ? wireSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function operation(operationId: string, endpoint: Endpoint): object {
  const { summary, access, params, query, body, upload, output, download } = endpoint;
  return {
    operationId,
    summary,
    description: `Access: ${access}`,
    security: SECURITY[access] ?? MEMBER_SECURITY,
    parameters: [...parameters('path', params), ...parameters('query', query)],
    requestBody: (body ?? upload) && { content: content(body, upload) },
    responses: {
      [(output ?? download) ? 200 : 204]: {
        description: 'Done',
        content: content(output, download),
      },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

function describeContract(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[endpoint.method.toLowerCase()] = operation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Pay Per Call', version: '1' },
    paths,
    components: {
      responses: { refusal: { description: 'Refused', content: content(errorReply) } },
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        switchKey: { type: 'http', scheme: 'bearer' },
        workspace: { type: 'apiKey', in: 'header', name: 'X-Workspace-Id' },
      },
    },
  };
}

let document: object | undefined;

export function openApiDocument(): object {
  return (document ??= describeContract());
}
