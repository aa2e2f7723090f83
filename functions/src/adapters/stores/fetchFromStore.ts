/** A redemption makes up to five store requests within its function's 60 s timeout. */
const STORE_TIMEOUT_MS = 10_000;

export function fetchFromStore(url: string, request: RequestInit): Promise<Response> {
  return fetch(url, {
    ...request,
    redirect: 'error',
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
}

/** `operation` names the request in the error, because its URL contains the purchase token. */
export function requireSuccess(response: Response, operation: string): Response {
  if (!response.ok) throw new Error(`${operation} returned HTTP ${response.status}`);
  return response;
}
