import { waitForIdle } from "./idle";

/** Aborts every API request, but still serves the app. `page.unrouteAll()` reverses this. */
export async function blockApi(page) {
  await waitForIdle(page);
  await page.route("**/api/**", (route) => route.abort());
}

/** Answers every API request with a wifi login page. `page.unrouteAll()` reverses this. */
export async function simulateCaptivePortal(page) {
  await waitForIdle(page);
  await page.route("**/api/**", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Guest wifi</h1>" }),
  );
}

/** Takes the whole browser offline. `page.context().setOffline(false)` reverses this. */
export async function disconnectNetwork(page) {
  await waitForIdle(page);
  await page.context().setOffline(true);
}
