import { randomUUID as uuid } from "node:crypto";
import { plainPhoto } from "../pictures";
import { admins, staff } from "../roles";

const upload = async (ministry) => ({
  photoKey: uuid(),
  of: "family",
  ownerId: (await ministry.addFamily()).id,
  bytes: await plainPhoto(),
});
const stored = async (ministry) => ministry.admin.setPhoto(await upload(ministry));

export default {
  setPhoto: { by: admins, input: upload },
  removePhoto: { by: admins, input: stored },
  getPhoto: { by: staff, input: stored },
};
