import which from "which";

const names = ["chromium", "chromium-browser", "google-chrome"];
const executablePath =
  process.env.CHROMIUM ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error("Browser tests need Chromium: put it on PATH, or set CHROMIUM to its path.");

export const launchOptions = { executablePath, args: ["--disable-gpu", "--disable-quic"] };
