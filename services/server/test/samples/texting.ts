import { randomUUID as uuid } from "node:crypto";
import { texters } from "../roles";

async function aText(ministry) {
  const [rosa, mia] = (await ministry.addFamily()).people;
  return {
    ...{ runId: uuid(), label: "Alvarez", body: "Hi Rosa!", outcome: "sent", at: new Date().toISOString() },
    recipients: [{ id: uuid(), parentId: rosa.id, kidIds: [mia.id] }],
  };
}

async function someoneTexted(ministry) {
  const text = await aText(ministry);
  await ministry.admin.logText(text);
  return { personId: text.recipients[0].parentId };
}

const aTemplate = (ministry) =>
  ministry.add("saveTextTemplate", { name: "Alvarez", body: "Hi {parent_first}" });

export default {
  listTexts: { by: texters, input: someoneTexted },
  listLastTexts: { by: texters, input: someoneTexted },
  logText: { by: texters, input: aText },
  listTextTemplates: { by: texters, input: (ministry) => aTemplate(ministry).then(() => ({})) },
  saveTextTemplate: {
    by: texters,
    input: async (ministry) => ({ ...(await aTemplate(ministry)), name: "Camp" }),
  },
  removeTextTemplate: { by: texters, input: async (ministry) => ({ id: (await aTemplate(ministry)).id }) },
};
