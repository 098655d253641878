import { staff } from "../roles";

const ofType = async (ministry) => ({
  eventTypeId: (await ministry.addEvent()).eventTypeId,
  period: "12-weeks",
});

export default {
  listStreaks: { by: staff, input: ofType },
  getTrends: { by: staff, input: ofType },
  listDrifting: { by: staff },
  listPersonStreaks: {
    by: staff,
    async input(ministry) {
      const kid = await ministry.addKid();
      await ministry.checkIn(await ministry.addEvent(), [kid]);
      return { personId: kid.id };
    },
  },
};
