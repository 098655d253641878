import { Icon, Text, Touchable } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTypedKeys } from "./use-typed-keys";

const erase = "Backspace";
const rows = [[..."123"], [..."456"], [..."789"], ["0", erase]];

export interface KeypadProps {
  value: string;
  onChange: (digits: string) => void;
  keySize: number;
  /** Another keypad lies over this one, and takes a keyboard's keys. */
  covered?: boolean;
}

export function Keypad({ value, onChange, keySize, covered }: KeypadProps): ReactElement {
  const large = keySize >= 96;
  const gap = large ? 16 : 10;
  const press = (key: string): void => onChange(key === erase ? value.slice(0, -1) : value + key);

  useTypedKeys((key) => {
    const ours = !covered && rows.flat().includes(key);
    if (ours) press(key);
    return ours;
  });

  return (
    <View role="group" aria-label="Keypad" className="items-end self-center" style={{ gap }}>
      {rows.map((keys) => (
        <View key={keys[0]} className="flex-row" style={{ gap }}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key === erase ? "Erase" : key}
              onPress={() => press(key)}
              style={{ width: keySize, height: keySize }}
              className="items-center justify-center rounded-full border-b border-line bg-card"
            >
              {key === erase ? (
                <Icon name="backspace-outline" size={large ? 44 : 30} />
              ) : (
                <Text
                  variant={large ? "kioskFigure" : "bigFigure"}
                  allowFontScaling={false}
                  selectable={false}
                >
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
