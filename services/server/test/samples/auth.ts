import { newEmail } from "../ministry";
import { accounts, everyone } from "../roles";

const ministryFields = { name: "Hope Kids", timezone: "Europe/London", country: "GB", adminName: "Jo" };

export default {
  health: { by: everyone },
  openApi: { by: everyone },
  requestCode: { by: everyone, input: () => ({ email: newEmail() }) },
  verifyCode: {
    by: everyone,
    async input(_ministry, caller, site) {
      const email = newEmail();
      await caller.requestCode({ email });
      return { email, code: site.mails.findLast((mail) => mail.to === email).subject.slice(0, 6) };
    },
  },
  getAccount: { by: accounts },
  chooseMinistry: {
    by: accounts,
    async input(ministry, caller) {
      const { current, email } = await caller.getAccount();
      if (!current) await ministry.addStaff({ email });
      return { ministryId: ministry.id };
    },
  },
  createMinistry: { by: accounts, input: () => ministryFields },
  signOut: { by: accounts },
};
