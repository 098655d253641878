import type { FoundMoments, Read } from "@lambkin/api";
import { Button, Callout } from "@lambkin/ui";
import type { ReactNode } from "react";

/** Says so when a list may be missing older moments, so that "no matches" is never taken for the truth. */
export function LatestOnlyNotice({
  query: { data, failure, retry },
}: {
  query: Read<FoundMoments>;
}): ReactNode {
  if (!data?.latestOnly || !failure) return null;
  const offline = failure.kind === "offline";
  return (
    <Callout
      tone="honey"
      icon={offline ? "cloud-offline" : "alert-circle"}
      lead="Only the latest moments are here."
      text={offline ? "Older ones will load when you're back online." : failure.message}
    >
      {!offline && (
        <Button variant="onTint" size="small" label="Try again" className="self-start" onPress={retry} />
      )}
    </Callout>
  );
}
