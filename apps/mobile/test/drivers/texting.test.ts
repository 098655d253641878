import { requireNativeModule } from "expo-modules-core";
import { texting } from "../../../../packages/device/src/drivers/texting";

// expo-sms itself runs. Only the native module under it is played by the test.
const native = requireNativeModule("ExpoSMS");
const [phones, body] = [["+16155550142", "+16155550177"], "Pizza & games 🎉\nSee you at 6"];

function phoneThatAnswers(answer) {
  native.sendSMSAsync = jest.fn(answer);
  return native.sendSMSAsync;
}

test.each([
  ["sent", "sent"],
  ["cancelled", "cancelled"],
  ["unknown", "opened"],
])("the composer is filled in as given, and its answer %s is reported as %s", async (result, outcome) => {
  const send = phoneThatAnswers(async () => ({ result }));
  expect(await texting.compose(phones, body)).toBe(outcome);
  expect(send.mock.calls).toEqual([[phones, body, {}]]);
});

test("a rejection is a failure, not a crash", async () => {
  phoneThatAnswers(() => Promise.reject(new Error("No messaging application available")));
  expect(await texting.compose(phones, body)).toBe("failed");
});

test("a composer that never answers claims nothing, and doesn't hold up the next", async () => {
  phoneThatAnswers(async () => ({ result: "unknown" })).mockReturnValueOnce(new Promise(() => {}));
  const first = jest.fn();
  void texting.compose(phones, body).then(first);
  expect(await texting.compose(phones, body)).toBe("opened");
  expect(first).not.toHaveBeenCalled();
});

test.each([
  ["can text", "group", async () => true],
  ["is unavailable", "none", async () => false],
  ["won't say", "none", () => Promise.reject(new Error("No telephony"))],
])("a device that %s has the ability %s", async (_device, ability, answer) => {
  native.isAvailableAsync = jest.fn(answer);
  expect(await texting.ability()).toBe(ability);
});
