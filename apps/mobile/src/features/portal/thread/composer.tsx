import { useRemembered } from "@lambkin/api";
import type { Draft } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { counted, limits } from "@lambkin/domain";
import { FieldError, IconButton, typedText, usePalette } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Platform, TextInput, View } from "react-native";

export interface ComposerProps {
  /** What was typed is kept under this name until it is sent. */
  draftName: string;
  placeholder: string;
  onSend: (message: Draft<"messageStaff">) => Promise<unknown>;
}

export function Composer({ draftName, placeholder, onSend }: ComposerProps): ReactElement {
  const [body = "", setBody] = useRemembered<string>(`message-to-${draftName}`);
  const excess = body.trim().length - limits.note;

  async function send(): Promise<void> {
    try {
      await Promise.all([onSend({ id: newId(), body }), setBody(undefined)]);
    } catch (error) {
      await setBody(body);
      throw error;
    }
  }

  return (
    <>
      {excess > 0 && (
        <FieldError message={`That's ${counted(excess, "character")} too long for one message.`} />
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          // A phone's field grows by itself, and would stop at this many lines.
          numberOfLines={Platform.OS === "web" ? 1 : undefined}
          aria-label="Message"
          placeholder={placeholder}
          placeholderTextColor={usePalette().soft}
          value={body}
          onChangeText={setBody}
          className={clsx(
            "max-h-36 min-h-11 min-w-0 flex-1 rounded-card border border-edge bg-card px-4 py-2.5 web:[field-sizing:content]",
            typedText,
          )}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          fill="clay"
          color="on-clay"
          disabled={body.trim() === "" || excess > 0}
          onPress={send}
        />
      </View>
    </>
  );
}
