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

shoot("my-kids-connection", async ({ open }) => {
  const page = await open(logins.volunteer, "/moments/my-kids");
  await button(page, "Edit connection to Owen").click();
  return page;
});

shoot("moments-long-text", async ({ open, ministry }) => {
  const kid = await ministry.addKid("Maximiliana-Josephine", { last: "Featherstonehaugh-Oyelaran" });
  const bodies = [
    "We talked about her new school and her friends. ".repeat(40),
    `https://example.org/${"a".repeat(90)}`,
  ];
  for (const body of bodies)
    await ministry.add("addMoment", {
      kidId: kid.id,
      type: "prayer",
      happenedOn: "2024-03-03",
      body,
      sensitive: true,
    });
  return open(ministry.adminEmail, "/moments");
});
