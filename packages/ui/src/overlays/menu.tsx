import { useState, type ReactElement, type ReactNode } from "react";
import type { IconName } from "../basics/icon";
import { IconButton, type IconButtonProps } from "../controls/icon-button";
import { Avatar } from "../surfaces/avatar";
import { Row } from "../surfaces/row";
import { Rows } from "../surfaces/rows";
import { Sheet } from "./sheet";

export interface MenuItem {
  label: string;
  detail?: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => unknown;
}

export interface MenuSheetProps {
  title: string;
  /** Falsy entries are left out, so that `allowed && item` works. */
  items: readonly (MenuItem | false | undefined)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Rows>
        {items.map(
          (item) =>
            item && (
              <Row
                key={item.label}
                title={item.label}
                titleColor={item.danger ? "alarm" : "ink"}
                detail={item.detail}
                leading={<Avatar icon={item.icon} tone={item.danger ? "alarm" : "plain"} />}
                trailing={null}
                onPress={() => {
                  onClose();
                  return item.onPress();
                }}
              />
            ),
        )}
      </Rows>
    </Sheet>
  );
}

export type MenuButtonProps = Omit<MenuSheetProps, "onClose"> &
  Partial<Pick<IconButtonProps, "label" | "icon" | "fill">>;

/** The "…" button and its menu. With no items it shows nothing. */
export function MenuButton({
  title,
  items,
  label = "More",
  icon = "ellipsis-horizontal",
  fill,
}: MenuButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  if (!items.some(Boolean)) return null;
  return (
    <>
      <IconButton {...{ label, icon, fill }} onPress={() => setOpen(true)} />
      {open && <MenuSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
