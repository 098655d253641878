import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { radii } from "@lambkin/theme";
import { clsx } from "clsx";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsWide, usePalette } from "../basics/palette";
import { Text } from "../basics/text";
import { useWindowInsets } from "../basics/window-insets";
import { IconButton } from "../controls/icon-button";
import { FormScrollView } from "../layout/form-scroll-view";
import { ConfirmHost } from "./confirm-host";
import { Overlay } from "./overlay";
import { ToastHost } from "./toast";

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays under the title, such as a search field. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for a `List` or a camera. */
  fill?: boolean;
  /** Can't be swiped away, as while it holds unsaved changes. */
  held?: boolean;
  children: ReactNode;
}

function Handle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-edge" />
    </View>
  );
}

/** Rises from the bottom on a phone, and is a centred dialog on a wide screen. It is open while it is mounted. */
export function Sheet({ title, onClose, pinned, footer, fill, held, children }: SheetProps): ReactElement {
  const wide = useIsWide();
  const { page } = usePalette();
  const insets = useWindowInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const most = wide ? Math.min(room - 80, 760) : room - insets.top - 48;

  const body = (
    <View
      style={{ [fill ? "height" : "maxHeight"]: most, paddingBottom: wide ? 0 : insets.bottom }}
      className="w-full max-w-form self-center"
    >
      <View className="gap-3 px-5 pb-2">
        <View className="flex-row items-center gap-3">
          <Text role="heading" aria-level={2} variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={() => void onClose()} />
        </View>
        {pinned}
      </View>
      {fill ? (
        <View className="flex-1">{children}</View>
      ) : (
        <FormScrollView contentContainerClassName={clsx("gap-3 px-5 pt-1", footer ? "pb-2" : "pb-6")}>
          {children}
        </FormScrollView>
      )}
      {footer ? <View className="gap-2 px-5 pb-5 pt-3">{footer}</View> : null}
    </View>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        className="pointer-events-none absolute inset-0"
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      />
      {wide ? (
        <View className="m-auto w-[560px] overflow-hidden rounded-sheet bg-page px-1 pt-5">{body}</View>
      ) : (
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={!held}
          enableContentPanningGesture={false}
          // An attached sheet's container clips its overflow, and a browser scrolls that container on focus.
          detached
          enableOverDrag={false}
          handleComponent={Handle}
          backgroundComponent={null}
          style={{
            backgroundColor: page,
            borderTopLeftRadius: radii.sheet,
            borderTopRightRadius: radii.sheet,
          }}
          onClose={onClose}
        >
          <BottomSheetView>{body}</BottomSheetView>
        </BottomSheet>
      )}
      <ConfirmHost />
      <ToastHost />
    </Overlay>
  );
}
