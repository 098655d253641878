import { useEffect, useId, type ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { Text } from "../basics/text";
import { Button } from "../controls/button";
import { useQuestions } from "./confirm";
import { InlineOverlay } from "./inline-overlay";
import { Overlay } from "./overlay";

// An answer often closes the sheet under the dialog too, and iOS cannot dismiss two native modals at once.
const DialogOverlay = Platform.OS === "ios" ? InlineOverlay : Overlay;

export function ConfirmHost(): ReactNode {
  const id = useId();
  const asked = useQuestions((state) => (state.hosts.at(-1) === id ? state.asked : undefined));
  useEffect(() => {
    useQuestions.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useQuestions.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!asked) return null;
  const { title, message, yes, no = "Cancel", danger, answer } = asked;
  return (
    <DialogOverlay label={title} onClose={() => answer(false)}>
      <View className="m-auto max-h-[90%] w-[88%] max-w-md gap-5 rounded-sheet bg-card p-6">
        <ScrollView contentContainerClassName="gap-2">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text color="soft">{message}</Text> : null}
        </ScrollView>
        <View className="flex-row flex-wrap-reverse gap-2">
          <Button variant="quiet" label={no} className="grow" onPress={() => answer(false)} />
          <Button
            variant={danger ? "danger" : "main"}
            label={yes}
            className="max-w-full grow"
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </DialogOverlay>
  );
}
