// Lets the app start with no network. It holds the files of one release, and never an answer from the API.
/* global APP_SHELL -- build.mjs fills this in */
import { clientsClaim } from "workbox-core";
import { precacheAndRoute, PrecacheFallbackPlugin } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkOnly } from "workbox-strategies";

const onlyOurPage = {
  fetchDidSucceed({ response }) {
    if (!response.ok) throw new Error("A proxy or a wifi login answered in the server's place");
    return response;
  },
};

// The server is asked first, so that a new release runs from the very next start.
const page = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [onlyOurPage, new PrecacheFallbackPlugin({ fallbackURL: "/index.html" })],
});
registerRoute(new NavigationRoute(page, { denylist: [/^\/api\//] }));
precacheAndRoute(APP_SHELL);

globalThis.skipWaiting();
clientsClaim();
