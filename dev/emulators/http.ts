/** Resolves to the parsed body whatever the status, since callables report errors in it. */
export async function postJson<Body>(
  url: string,
  body: unknown,
  idToken?: string,
): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Body;
}
