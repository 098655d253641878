/** Oldest first. `to` is a part of a group's name. */
export const announcements = [
  {
    daysAgo: 19,
    title: "A quicker way to check in",
    body: "There is now a second kiosk by the east doors. Type the last four digits of your phone number, tap your kids, and take their tags.\n\nKeep the claim tag with you: we ask for it at pickup, every time.",
  },
  {
    daysAgo: 9,
    title: "Our snacks are nut-free",
    body: "Several of our kids have serious allergies, so please leave snacks from home in the car. If your kid needs their own, tell their leader at drop-off.",
  },
  {
    daysAgo: 3,
    to: "Grade 3",
    title: "Bibles for third graders",
    body: "Each third grader gets a Bible of their own at the 11:00 service this month. Would you write a short note for us to tuck inside? Hand it to any leader by Wednesday.",
  },
  {
    daysAgo: 1,
    title: "Pancake breakfast on Sunday",
    body: "Come hungry! We're serving pancakes in the fellowship hall from 8:00, and pajamas are welcome.\n\nThere will be gluten-free and egg-free batter at the green table. Check-in opens as usual, and leaders will walk the kids to their rooms.\n\nCan you flip a pancake? Sign up at https://example.org/pancakes.",
  },
];

type Line = [writer: "parent" | "team", daysAgo: number, time: string, body: string];

export const conversations: Record<string, Line[]> = {
  "Linh Nguyen": [
    [
      "team",
      6,
      "13:05",
      "Lily told us about her grandpa's surgery. We're praying for him. Could we bring you a meal?",
    ],
    ["parent", 6, "18:40", "That is so kind. Thursday would be a real help."],
    ["team", 5, "08:15", "Thursday it is. Carol will be there at 5."],
  ],
  "Claire Bennett": [["parent", 1, "07:50", "Is it too late to sign Owen up for camp?"]],
  "Rosa Alvarez": [
    ["parent", 4, "12:32", "Did Mateo leave his green headphones in the room?"],
    ["team", 4, "12:47", "Found them! They're safe at the welcome desk with his name on."],
    ["parent", 1, "16:10", "Thank you! Also, my mother Elena will collect Sofia this Sunday."],
    ["team", 1, "16:24", "She's on Sofia's list already. Just pass her the claim tag."],
  ],
  "Ada Okafor": [
    ["parent", 1, "19:05", "Micah keeps asking about baptism. Could we talk after the service?"],
  ],
};
