import WebSocket from 'ws';

// React Native has a WebSocket built in, and Node 20 does not.
Object.assign(globalThis, { WebSocket });

interface Call {
  method: string;
  path: string;
  body: unknown;
}

let watched: Call[] = [];
const realFetch = globalThis.fetch;

globalThis.fetch = async (input, options) => {
  const request = new Request(input, options);
  const calls = watched;
  const isJson = request.headers.get('content-type') === 'application/json';
  const body = isJson ? await request.clone().json() : undefined;
  calls.push({ method: request.method, path: new URL(request.url).pathname, body });
  return realFetch(request);
};

/** Every HTTP call from now on, in a list that grows. */
export function watchCalls() {
  return (watched = []) as Call[];
}
