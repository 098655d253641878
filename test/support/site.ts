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
  codeFor: async (email) =>
    (await site.mailsTo(email)).find((mail) => /^\d{6}/.test(mail.subject))?.subject.slice(0, 6),
  /** Newest first. */
  mailsTo: async (email) => (await ask("mail")).filter((mail) => mail.to === email),
};
