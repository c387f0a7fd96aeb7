/** Calls the real app without a socket. Replies are `{status, body, headers, raw}`, in wire form. */
export function clientOf(app, identity = {}) {
  async function request(method, url, payload?, headers = {}) {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: {
        ...(identity.token && { authorization: `Bearer ${identity.token}` }),
        ...(identity.workspaceId && { 'x-workspace-id': identity.workspaceId }),
        ...headers,
      },
    });
    const isJson = reply.headers['content-type']?.startsWith('application/json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      headers: reply.headers,
      raw: reply.rawPayload,
    };
  }

  return {
    ...identity,
    request,
    get: (url, headers?) => request('GET', url, undefined, headers),
    post: (url, body?, headers?) => request('POST', url, body, headers),
    put: (url, body?, headers?) => request('PUT', url, body, headers),
    patch: (url, body?, headers?) => request('PATCH', url, body, headers),
    delete: (url, headers?) => request('DELETE', url, undefined, headers),
  };
}

/** The body of a reply that must have succeeded. */
export async function ok(pendingReply) {
  const { status, body } = await pendingReply;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
