import which from "which";

// The headless shell, where there is one, opens a page in half the time.
const names = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];
const executablePath =
  process.env.CHROMIUM ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error("Browser tests need Chromium: put it on PATH, or set CHROMIUM to its path.");

export const launchOptions = { executablePath, args: ["--disable-gpu", "--disable-quic"] };
