import { confirm, FieldError, Sheet, Text, TextField, toast, Touchable, UiRoot } from "@lambkin/ui";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { AccessibilityInfo, Modal, Platform, ScrollView } from "react-native";
import { settle, tap } from "./support/app";

const isIos = Platform.OS === "ios";
const Wrapper = ({ children }) => <UiRoot explain={String}>{children}</UiRoot>;
const countPresentedModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible).length;

const createSheet = (title, children = null) => (
  <Sheet key={title} title={title} onClose={noop}>
    {children}
  </Sheet>
);

async function renderInRoot(element) {
  render(element, { wrapper: Wrapper });
  await settle();
  await settle(100);
}

/** Focuses a 52 pt field at `fieldTop`, then shrinks the sheet's scroll view to 300 pt, as the keyboard does. */
async function openKeyboard(fieldTop) {
  await renderInRoot(createSheet("Edit", <TextField label="Allergies" value="" onChange={noop} />));
  const field = screen.getByLabelText("Allergies");
  const target = { measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 350, 52) };
  fireEvent(field, "focus", { target, stopPropagation: noop });
  fireEvent(field, "layout", { nativeEvent: { layout: { height: 300 } } });
}

beforeEach(() => jest.clearAllMocks());

test("a confirmation over a sheet is a second native modal on Android only", async () => {
  await renderInRoot(createSheet("Edit"));
  act(() => void confirm({ title: "Discard?", yes: "Discard" }));
  await settle(100);
  expect(countPresentedModals()).toBe(isIos ? 1 : 2);
  await tap("Discard");
});

test("a toast stays when the sheet that showed it is slow to close", async () => {
  await renderInRoot(createSheet("Edit"));
  act(() => toast("Saved when back online"));
  await settle(500);
  screen.rerender(<Text>Families</Text>);
  await settle();
  expect(screen.getByText("Saved when back online")).toBeOnTheScreen();
});

test("iOS presents no modal in the commit that dismisses another", async () => {
  await renderInRoot(createSheet("Menu"));
  screen.rerender(createSheet("Edit"));
  expect(countPresentedModals()).toBe(isIos ? 0 : 1);
  expect(await screen.findByRole("heading", { name: "Edit" })).toBeOnTheScreen();
});

test("iOS scrolls to a focused field that the keyboard covers", async () => {
  await openKeyboard(500);
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(isIos ? [[{ y: 284, animated: false }]] : []);
});

test("a focused field above the keyboard causes no scroll", async () => {
  await openKeyboard(100);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test("a field error is announced to screen readers", async () => {
  await renderInRoot(<FieldError message="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a name.");
});

test("the current tab is exposed as selected", async () => {
  await renderInRoot(
    <Touchable role="link" aria-current="page" onPress={noop}>
      <Text>Home</Text>
    </Touchable>,
  );
  expect(screen.getByRole("link", { name: "Home" })).toBeSelected();
});
