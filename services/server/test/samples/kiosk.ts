import { kioskCheckIn, pairKiosk } from "../kiosk";
import { kid } from "../ministry";
import { admins, kiosks } from "../roles";

async function strayCheckIn(ministry, _caller, site) {
  const kiosk = await pairKiosk(site, ministry);
  await kiosk.kioskCheckIn(kioskCheckIn(await ministry.addEvent(), [kid()], { printed: true }));
  return { id: (await ministry.admin.listStrayCheckIns()).items[0].id };
}

const pairedKiosk = async (ministry, _caller, site) => ({ id: (await pairKiosk(site, ministry)).id });

export default {
  addKiosk: {
    by: admins,
    input: async (ministry, _caller, site) => ({
      name: "Hall",
      replacesId: (await pairKiosk(site, ministry)).id,
    }),
  },
  listKiosks: { by: admins, input: (...given) => pairedKiosk(...given).then(() => ({})) },
  revokeKiosk: { by: admins, input: pairedKiosk },
  listStrayCheckIns: { by: admins, input: (...given) => strayCheckIn(...given).then(() => ({})) },
  dismissStrayCheckIn: { by: admins, input: strayCheckIn },
  syncRoster: { by: kiosks },
  getKioskPlan: { by: kiosks },
  getKioskTurnout: { by: kiosks },
  kioskCheckIn: {
    by: kiosks,
    input: async (ministry) =>
      kioskCheckIn(await ministry.addEvent(), [await ministry.addKid()], { printed: true }),
  },
  kioskReprint: {
    by: kiosks,
    async input(ministry) {
      const { id, eventId } = await ministry.checkIn(await ministry.addEvent(), [await ministry.addKid()]);
      return { eventId, checkInId: id, at: new Date().toISOString() };
    },
  },
  unlockKiosk: { by: kiosks },
};
