import { useLastTextsQuery, useMe, useSetup } from "@lambkin/api";
import type { LastText } from "@lambkin/contract";
import { formatAgo } from "@lambkin/domain";
import { maxBy } from "es-toolkit";
import { useClock } from "../../components/use-clock";

/** "yesterday by Sam Lee", "just now by you". */
export function useTextedBy(): (text: LastText) => string {
  const { now, timezone } = useClock();
  const { nameOf } = useSetup();
  const me = useMe();
  return ({ at, senderId }) =>
    `${formatAgo(at, now, timezone)} by ${senderId === null || senderId === me.id ? "you" : nameOf(senderId)}`;
}

/** "Last texted yesterday by Sam Lee". Empty while the device doesn't know. */
export function useLastTexted(): (parentIds: readonly string[]) => string {
  const { data } = useLastTextsQuery();
  const textedBy = useTextedBy();
  return (parentIds) => {
    if (!data) return "";
    const last = maxBy(
      parentIds.flatMap((id) => data.get(id) ?? []),
      ({ at }) => Date.parse(at),
    );
    return last ? `Last texted ${textedBy(last)}` : "Not texted before";
  };
}
