import http from 'node:http';

const agent = new http.Agent({ keepAlive: true, timeout: 30_000 });

/** Calls a server over real HTTP. `send` gives the whole reply; the others give the body, and throw unless it is 2xx. */
export function clientOf(port: number, token?: string, ownHeaders = {}) {
  function send(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const payload = body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { 'content-type': 'application/json', 'content-length': payload.length }),
      ...ownHeaders,
      ...extraHeaders,
    };
    return new Promise((resolve, reject) => {
      const request = http.request({ host: '127.0.0.1', port, method, path, headers, agent }, async (response) => {
        const bytes = Buffer.concat(await response.toArray());
        const isJson = response.headers['content-type']?.includes('json') && !response.headers['content-encoding'];
        resolve({
          status: response.statusCode,
          headers: response.headers,
          body: isJson ? JSON.parse(bytes.toString()) : bytes,
        });
      });
      request.on('error', reject).end(payload);
    });
  }

  async function succeed(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return {
    token,
    send,
    get: (path: string) => succeed('GET', path),
    post: (path: string, body: unknown = {}) => succeed('POST', path, body),
    put: (path: string, body: unknown) => succeed('PUT', path, body),
    patch: (path: string, body: unknown) => succeed('PATCH', path, body),
    /** The status and the error's code, as in "422 bad_time". */
    async outcome(method: string, path: string, body: unknown = method === 'GET' ? undefined : {}) {
      return outcomeOf(await send(method, path, body));
    },
    /** The items of every page of a list. */
    async all(path: string) {
      const items = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await succeed('GET', `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
  };
}

export const outcomeOf = ({ status, body }) => (status < 400 ? `${status}` : `${status} ${body.code}`);
