import { newMinistry } from "@lambkin/server/test/ministry";
import { addPortalParent, announce, newMessage } from "@lambkin/server/test/portal";
import { button, field } from "../support/fixtures";
import { logins, shoot } from "../support/shoot";
import { site } from "../support/site";

const portalTab = "/messages?tab=portal";

const after =
  (email, path, act) =>
  async ({ open }) => {
    const page = await open(email, path);
    await act(page);
    return page;
  };
const showConversations = (page) => page.getByRole("radio", { name: /^Conversations/ }).click();
const openCard = (page, name) => page.getByRole("button", { name }).click();

shoot("portal-announcements", ({ open }) => open(logins.admin, portalTab));
shoot("portal-announcements-empty", ({ open, ministry }) => open(ministry.adminEmail, portalTab));
shoot(
  "portal-announcement",
  after(logins.admin, portalTab, (page) => openCard(page, "third graders")),
);
shoot("portal-conversations", after(logins.admin, portalTab, showConversations));

shoot(
  "portal-conversation",
  after(logins.admin, portalTab, (page) =>
    showConversations(page).then(() => openCard(page, "Rosa Alvarez")),
  ),
);

shoot(
  "portal-new-announcement",
  after(logins.admin, "/messages/announcements/new", async (page) => {
    await field(page, "Title").fill("No club this Wednesday");
    await field(page, "Announcement").fill("The roads are icy, so stay home and stay warm.");
  }),
);
shoot(
  "portal-not-reached",
  after(logins.admin, "/messages/announcements/new", (page) => button(page, "See all").click()),
);

shoot("parent-news", ({ open }) => open(logins.parent));
shoot(
  "parent-announcement",
  after(logins.parent, "/", (page) => openCard(page, "A quicker way")),
);
shoot("parent-conversation", ({ open }) => open(logins.parent, "/conversation"));
shoot(
  "parent-account",
  after(logins.volunteer, "/conversation", (page) => page.getByRole("link", { name: "Account" }).click()),
);
shoot("parent-news-empty", async ({ open, ministry }) => open((await addPortalParent(ministry)).email));
shoot("parent-conversation-empty", async ({ open, ministry }) =>
  open((await addPortalParent(ministry)).email, "/conversation"),
);

shoot(
  "parent-profile",
  after(logins.parent, "/account", (page) => openCard(page, "Rosa Alvarez")),
);

async function addLongContent() {
  const ministry = await newMinistry(site, {
    name: "St. Bartholomew's Children and Families Ministry",
    adminName: "Anastasia Papadopoulos-Fitzgerald",
  });
  const parent = await addPortalParent(ministry, "Wilhelmina-Featherstonehaugh");
  const body = `Sign up at https://example.org/${"registration".repeat(8)} by Friday.`;
  await announce(ministry, {
    title: "Vacation Bible School registration, transport and volunteering details",
    body,
  });
  await ministry.add("messageParent", { parentId: parent.id, body });
  await parent.client.messageStaff(newMessage("Thanks".repeat(20)));
  return { ministry, parent };
}

shoot("parent-news-long", async ({ open }) => open((await addLongContent()).parent.email));
shoot("portal-conversation-long", async ({ open }) => {
  const { ministry, parent } = await addLongContent();
  return open(ministry.adminEmail, `/messages/conversations/${parent.id}`);
});
