import { button, field } from "../support/fixtures";
import { logins, shoot } from "../support/shoot";

const after =
  (path, act) =>
  async ({ open }) => {
    const page = await open(logins.admin, path);
    await act(page);
    return page;
  };
const onTab = (name) => after("/moments/my-kids", (page) => page.getByRole("tab", { name }).click());

shoot("moments", ({ open }) => open(logins.admin, "/moments"));
shoot("moments-empty", ({ open, ministry }) => open(ministry.adminEmail, "/moments"));
shoot(
  "moments-search",
  after("/moments", (page) => field(page, "Search moments").fill("bapt")),
);
shoot(
  "moments-filter",
  after("/moments", (page) => button(page, "Filter").click()),
);
shoot(
  "moments-new",
  after("/moments", (page) => button(page, "Add moment").click()),
);
shoot("my-kids", ({ open }) => open(logins.volunteer, "/moments/my-kids"));
shoot("my-kids-team", onTab("Team"));
shoot("my-kids-unconnected", onTab("Nobody yet"));
