import { button, field } from "./fixtures";

export const getGroup = (scope, name) => scope.getByRole("group", { name, exact: true });
export const getChip = (scope, name) => scope.getByRole("checkbox", { name, exact: true });
export const getRow = (scope, prefix) => scope.getByRole("button", { name: new RegExp(`^${prefix}`) });

export const listFamilies = async (ministry) => (await ministry.admin.syncDirectory()).items;

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await field(scope, label).fill(value);
}

export async function clickButtons(scope, ...names) {
  for (const name of names) await button(scope, name).click();
}
