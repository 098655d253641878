/** `npm run dev` names the server. An exported dev app is served by it. */
export const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? location.origin;

/** The dev server's own routes, under /dev. */
export async function askDevServer<Answer>(path: string, body?: object): Promise<Answer> {
  const post = {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${serverUrl}/dev/${path}`, body && post);
  return (await response.json()) as Answer;
}

export async function tokenFor(email: string): Promise<string> {
  return (await askDevServer<{ token: string }>("sign-in", { email })).token;
}
