async function ask(path, body) {
  const post = {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  };
  return (await fetch(`${site.url}/dev/${path}`, body && post)).json();
}

/** The dev server that global-setup started. */
export const site = {
  get url() {
    return process.env.SITE_URL;
  },
  ask,
  signIn: async (email) => (await ask("sign-in", { email })).token,
  /** Newest first. */
  mailsTo: async (email) => (await ask("mail")).filter((mail) => mail.to === email),
};
