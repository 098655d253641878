import { buildStaffThreadPath, portalPathOf, type PortalItem } from "@lambkin/domain";
import type { MemberCaller } from "../auth/caller";
import type { Letter } from "../mail/letter";
import type { Push } from "../push/push-relay";

// Notices show on lock screens and pass through other companies, so they hold nothing that a leader typed
// into the item: even a title may name a child.

export function pushAbout(item: PortalItem, ministryName: string): Push {
  return { title: ministryName, message: `You have a new ${item.kind}.`, path: portalPathOf(item) };
}

export function noticeLetter(to: string, item: PortalItem, ministryName: string, publicUrl: string): Letter {
  return {
    to,
    subject: `New ${item.kind} from ${ministryName}`,
    heading: `You have a new ${item.kind}`,
    paragraphs: [
      `${ministryName} has written to you in the parent portal.`,
      `To read it, sign in with ${to}.`,
    ],
    link: { label: `Read the ${item.kind}`, url: publicUrl + portalPathOf(item) },
    footnote:
      "We email you only when we can't notify your phone. You can turn this off in the portal, under Account.",
  };
}

export function buildUnreadMessageLetter(
  to: string,
  parentId: string,
  ministryName: string,
  publicUrl: string,
): Letter {
  return {
    to,
    subject: `Unread message for ${ministryName}`,
    heading: "A parent has written",
    paragraphs: [
      `A parent has written to ${ministryName} in the portal, and nobody has opened it yet.`,
      `To read it, sign in with ${to}.`,
    ],
    link: { label: "Read the message", url: publicUrl + buildStaffThreadPath(parentId) },
    footnote: "You can turn these emails off in Lambkin, under Settings.",
  };
}

export function invitationLetter(to: string, { ministry, member }: MemberCaller, publicUrl: string): Letter {
  return {
    to,
    subject: `${ministry.name} invites you to its parent portal`,
    heading: `Stay in touch with ${ministry.name}`,
    paragraphs: [
      `${member.name} has invited you to the parent portal on Lambkin, where you can read announcements and write to the team.`,
      `It works in any browser. Sign in with ${to}, and we'll email you a code in place of a password.`,
    ],
    link: { label: "Open the parent portal", url: publicUrl },
  };
}
