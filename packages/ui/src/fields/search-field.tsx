import { clsx } from "clsx";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { Icon } from "../basics/icon";
import { usePalette } from "../basics/palette";
import { IconButton } from "../controls/icon-button";
import { typedText } from "./field";

export interface SearchFieldProps {
  /** For screen readers, such as "Search families". */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        {...{ placeholder, value, autoFocus }}
        placeholderTextColor={usePalette().soft}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        onChangeText={onChange}
        className={clsx("min-h-12 rounded-full border border-edge bg-card px-12", typedText)}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search-outline" color="soft" />
      </View>
      {value !== "" && (
        <View className="absolute right-1">
          <IconButton
            icon="close"
            label="Clear search"
            fill="transparent"
            color="soft"
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}
