import { fieldMistakeIn, insertField, partsOf, type MergeField } from "@lambkin/domain";
import { Button, FieldError, Text } from "@lambkin/ui";
import { clsx } from "clsx";
import { useRef, useState, type ReactElement } from "react";
import { View, type TextInput } from "react-native";
import { FieldChips } from "./field-chips";
import { MarkedInput } from "./marked-input";

export interface BodyEditorProps {
  value: string;
  onChange: (body: string) => void;
  fields: readonly MergeField[];
  /** Small, in the bottom corner. */
  note?: string;
  error?: string;
}

/** Where a text or a template is written, with chips that put a field at the cursor. */
export function BodyEditor({ value, onChange, fields, note, error }: BodyEditorProps): ReactElement {
  const input = useRef<TextInput>(null);
  const cursor = useRef({ start: Infinity, end: Infinity });
  // Set only just after a chip: steering the cursor all the time makes it jump on Android.
  const [placed, setPlaced] = useState<{ start: number; end: number }>();

  const parts = partsOf(value, fields);
  const mistake = fieldMistakeIn(parts) ?? error;
  const slip = parts.find((part) => part.kind === "mistyped");

  function insert(field: MergeField): void {
    const { body, cursorIndex } = insertField(value, cursor.current, field);
    onChange(body);
    cursor.current = { start: cursorIndex, end: cursorIndex };
    setPlaced(cursor.current);
    input.current?.focus();
  }

  return (
    <View className="gap-3">
      <View
        className={clsx(
          "rounded-card border bg-card web:-outline-offset-1 web:outline-clay web:focus-within:outline web:focus-within:outline-2",
          mistake ? "border-alarm" : "border-edge",
        )}
      >
        <MarkedInput
          ref={input}
          aria-label="Text"
          placeholder="Write it once. Each parent gets their own."
          parts={parts}
          selection={placed}
          onChangeText={onChange}
          onSelectionChange={({ nativeEvent }) => {
            cursor.current = nativeEvent.selection;
            setPlaced(undefined);
          }}
        />
        <Text variant="small" className="min-h-8 px-4 pb-3 text-right">
          {note}
        </Text>
      </View>
      <FieldError message={mistake} />
      {slip?.meant && (
        <Button
          variant="outline"
          size="small"
          label={`Use {${slip.meant}}`}
          className="self-start"
          onPress={() =>
            onChange(parts.map((part) => (part === slip ? `{${slip.meant}}` : part.text)).join(""))
          }
        />
      )}
      <FieldChips fields={fields} onPick={insert} />
    </View>
  );
}
