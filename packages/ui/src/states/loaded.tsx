import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Spinner } from "../basics/spinner";
import { Button } from "../controls/button";
import { Page } from "../layout/page";
import { Callout } from "../surfaces/callout";
import { EmptyState } from "./empty-state";

const failures = {
  offline: { title: "You're offline", icon: "cloud-offline-outline", tone: "honey" },
  failed: { title: "That didn't load", icon: "alert-circle-outline", tone: "alarm" },
  gone: { title: "Not available", icon: "help-circle-outline", tone: "plain" },
} as const;

export interface Loadable<Data> {
  data: Data | undefined;
  failure?: { kind: keyof typeof failures; message: string };
  refreshing: boolean;
  retry: () => void;
}

export interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** `page` brings its own page, with a way back. `section` is small, for one part of a page. */
  as?: "page" | "section";
  /** With `as="page"`, the page title while there is no data. */
  title?: string;
  children: (data: Data) => ReactNode;
}

function NotLoaded({
  query: { failure, refreshing, retry },
  as,
}: Omit<LoadedProps<unknown>, "children">): ReactElement {
  const small = as === "section";
  if (!failure) {
    return (
      <View className={small ? "py-6" : "grow justify-center py-16"}>
        <Spinner size={small ? "small" : "large"} />
      </View>
    );
  }
  const look = failures[failure.kind];
  const again = failure.kind !== "gone" && (
    <Button
      variant={small ? "onTint" : "quiet"}
      size="small"
      label="Try again"
      busy={refreshing}
      className="self-start"
      onPress={retry}
    />
  );
  return small ? (
    <Callout {...look} text={failure.message}>
      {failure.kind === "failed" && again}
    </Callout>
  ) : (
    <EmptyState {...look} message={failure.message}>
      {again}
    </EmptyState>
  );
}

/** Loading, offline and failed, written once. Cached data stays on show through all three. */
export function Loaded<Data>({ query, as, title = "", children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  const state = <NotLoaded query={query} as={as} />;
  return as === "page" ? <Page title={title}>{state}</Page> : state;
}
