// A browser offers this only over https, or on localhost.
globalThis.addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));
