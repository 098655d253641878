import type { ReactElement } from "react";
import { View } from "react-native";
import { Loaded, type Loadable } from "../states/loaded";
import { List, type ListProps } from "./list";
import { columnOf, PageFrame, type PageFrameProps } from "./page-frame";

export interface ListPageProps<Item> extends PageFrameProps, Omit<ListProps<Item>, "column"> {
  /** The read behind the items. Until it has data, its state shows in place of `empty`. */
  query: Loadable<unknown>;
}

/** A page that is one long list. */
export function ListPage<Item>(props: ListPageProps<Item>): ReactElement {
  const { query, empty, after, floating } = props;
  return (
    <PageFrame {...props}>
      <List
        {...props}
        column={columnOf(props)}
        empty={<Loaded query={query}>{() => empty}</Loaded>}
        after={
          <>
            {after}
            {floating ? <View className="h-14" /> : null}
          </>
        }
      />
    </PageFrame>
  );
}
