import { Button, IconButton, SearchField, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

interface KidSearch {
  text: string;
  clear: () => void;
  /** Sits above the list: the field on a wide screen, and on a phone the button that opens it. */
  inline: ReactElement;
  /** On a phone the open field takes the top of the page, so that matches show above the keyboard. */
  pinned?: ReactElement;
}

export function useKidSearch(): KidSearch {
  const [typed, setTyped] = useState<string>();
  const wide = useIsWide();
  const search = { text: typed ?? "", clear: () => setTyped(undefined) };
  const field = <SearchField label="Search kids" value={search.text} autoFocus={!wide} onChange={setTyped} />;

  if (wide) return { ...search, inline: <View className="w-64">{field}</View> };
  const inline = <IconButton icon="search-outline" label="Search" onPress={() => setTyped("")} />;
  if (typed === undefined) return { ...search, inline };
  const pinned = (
    <View className="flex-row items-center">
      <View className="flex-1">{field}</View>
      <Button variant="text" size="small" label="Done" className="-mr-3" onPress={search.clear} />
    </View>
  );
  return { ...search, inline, pinned };
}
