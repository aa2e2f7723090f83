/** Calls a fake's control API: POST when there is a `body`, otherwise GET. */
export async function sendControlRequest<Result>(url: string, body?: unknown): Promise<Result> {
  const response = await fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return (await response.json()) as Result;
}
