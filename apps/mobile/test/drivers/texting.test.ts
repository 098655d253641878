import { nativeSms, texting } from "../support/sms";

const phones = ["+16155550142", "+16155550177"];
const body = "Pizza & games 🎉\nSee you at 6";

beforeEach(() => {
  nativeSms.sendSMSAsync.mockReset().mockResolvedValue({ result: "unknown" });
});

test("compose passes the phones and body to the native module unchanged", async () => {
  await texting.compose(phones, body);
  expect(nativeSms.sendSMSAsync.mock.calls).toEqual([[phones, body, {}]]);
});

test.each([
  ["sent", "sent"],
  ["cancelled", "cancelled"],
  ["unknown", "opened"],
])("compose maps the native result %s to %s", async (result, expectedOutcome) => {
  nativeSms.sendSMSAsync.mockResolvedValue({ result });
  expect(await texting.compose(phones, body)).toBe(expectedOutcome);
});

test("compose maps a rejection to failed", async () => {
  nativeSms.sendSMSAsync.mockRejectedValue(new Error("No messaging application available"));
  expect(await texting.compose(phones, body)).toBe("failed");
});

test("a call that never settles stays pending and does not block the next call", async () => {
  nativeSms.sendSMSAsync.mockReturnValueOnce(new Promise(() => {}));
  const onFirstSettled = jest.fn();
  void texting.compose(phones, body).then(onFirstSettled);
  expect(await texting.compose(phones, body)).toBe("opened");
  expect(onFirstSettled).not.toHaveBeenCalled();
});

test.each([
  [true, "group"],
  [false, "none"],
])("ability maps the availability %s to %s", async (isAvailable, expectedAbility) => {
  nativeSms.isAvailableAsync.mockResolvedValue(isAvailable);
  expect(await texting.ability()).toBe(expectedAbility);
});

test("ability maps a rejection to none", async () => {
  nativeSms.isAvailableAsync.mockRejectedValue(new Error("No telephony"));
  expect(await texting.ability()).toBe("none");
});
