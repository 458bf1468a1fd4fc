// A browser has no secure store. The server's content security policy keeps other scripts away from this.
const KEY = 'session-token';

// A browser's tabs share one stored token and cache, so they must all be the same person.
window.addEventListener('storage', ({ key }) => {
  if (key === KEY) window.location.reload();
});

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}
