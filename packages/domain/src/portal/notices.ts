/** Who a notice mail is for: a parent about the team's item, or staff about a parent's message. */
export const noticeAudiences = ["parent", "staff"] as const;
export type NoticeAudience = (typeof noticeAudiences)[number];

/** Staff are mailed about a parent's message only if it is still unread after this long. */
export const staffNoticeDelayMinutes = 10;
