type Method = 'GET' | 'POST' | 'PUT' | 'PATCH';

/** Calls the API as the holder of a token, and rejects unless the reply is a success. */
export function apiClient(baseUrl: string, token?: string) {
  return async <Reply>(method: Method, path: string, body: object = {}): Promise<Reply> => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: method === 'GET' ? undefined : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${await response.text()}`);
    return (await response.json()) as Reply;
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
