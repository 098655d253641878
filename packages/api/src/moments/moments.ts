import { mostMomentsCounted, type Draft, type Moment, type MomentPage, type Person } from "@lambkin/contract";
import { fullName, momentsMatching, type MomentFilter } from "@lambkin/domain";
import { pickBy, uniqBy } from "es-toolkit";
import {
  allOf,
  defineRead,
  partOf,
  useMe,
  useQueuedWrite,
  useRead,
  withAdded,
  withChanged,
  withRemoved,
  type PendingRules,
  type QueuedWrite,
  type Read,
} from "../core";
import { useDirectoryQuery, usePersonNames } from "../families";
import { useSetup } from "../setup";

// These add to every list. `useMomentsQuery` then drops what doesn't fit its filter, and names the author.
const pending: PendingRules<"latestMoments" | "searchMoments", MomentPage> = {
  addMoment: (page, { sensitive = false, ...moment }, { queuedAt }) => ({
    ...page,
    items: withAdded(page.items, { ...moment, sensitive, authorId: "", createdAt: queuedAt }),
  }),
  updateMoment: (page, changes) => ({ ...page, items: withChanged(page.items, changes) }),
  deleteMoment: (page, { id }) => ({ ...page, items: withRemoved(page.items, id) }),
};

const latestRead = defineRead("latestMoments", { pending });

type Search = Draft<"searchMoments"> & { pages?: number };

const searchRead = defineRead("searchMoments", {
  pending,
  passing: true,
  // From the top each time, so that an edit to a moment on any page shows.
  load: async (line, { pages = 1, ...filter }: Search) => {
    let found = await line.call("searchMoments", filter);
    for (let page = 1; page < pages && found.nextCursor; page++) {
      const next = await line.call("searchMoments", { ...filter, cursor: found.nextCursor });
      found = { ...next, items: [...found.items, ...next.items] };
    }
    return found;
  },
});

export type MomentView = Moment & { kid: Person };

export interface FoundMoments {
  items: MomentView[];
  /** Those on later pages included. */
  total: number;
  /** There are too many to count, so the total is a floor. */
  uncounted: boolean;
  /** The server hasn't answered, and there are older moments than those kept on this device. */
  latestOnly: boolean;
}

/** Newest first. Until the server answers, and offline, the filter runs over the moments kept on the device. */
export function useMomentsQuery(filter: MomentFilter, pages = 1): Read<FoundMoments> {
  const me = useMe();
  const { nameOf } = useSetup();
  const { kidId, ...narrower } = pickBy(filter, Boolean);
  const searching = pages > 1 || Object.keys(narrower).length > 0;
  const search: Search = { ...narrower, kidId, pages };

  const everyone = useRead(latestRead, {});
  const latest = useRead(latestRead, kidId ? { kidId } : {});
  const searched = useRead(searchRead, search, { enabled: searching, keepPrevious: searching });
  const requested = searching ? searched : latest;
  // Placeholder data from the previous search has no timestamp.
  const hasResponse = requested.data !== undefined && requested.updatedAt > 0;
  const sources = hasResponse ? [requested] : [latest, everyone, requested];
  const primary = sources.find((read) => read.data) ?? requested;

  const found = partOf(allOf({ page: primary, directory: useDirectoryQuery() }), ({ page, directory }) => {
    const cached = sources.flatMap((read) => read.data?.items ?? []);
    const known = uniqBy(cached, ({ id }) => id).flatMap((moment) => {
      const kid = directory.personById.get(moment.kidId);
      return kid ? { ...moment, kid, authorId: moment.authorId || me.id } : [];
    });
    const items = momentsMatching(known, filter, (it) => `${fullName(it.kid)} ${nameOf(it.authorId)}`);
    const beyond = hasResponse ? page.beyond : 0;
    return {
      items,
      total: items.length + beyond,
      uncounted: beyond >= mostMomentsCounted,
      latestOnly: !hasResponse && page.beyond > 0,
    };
  });
  return {
    ...found,
    failure: requested.failure ?? found.failure,
    refreshing: requested.refreshing,
    retry: () => [requested, found].forEach((read) => read.retry()),
  };
}

export function useAddMomentMutation(): QueuedWrite<"addMoment"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("addMoment", ({ id, kidId }) => ({
    label: `Add a moment with ${nameOf(kidId)}`,
    records: [id],
  }));
}

export function useUpdateMomentMutation(): QueuedWrite<"updateMoment"> {
  return useQueuedWrite("updateMoment", ({ id }) => ({ label: "Edit a moment", records: [id] }));
}

export function useDeleteMomentMutation(): QueuedWrite<"deleteMoment"> {
  return useQueuedWrite("deleteMoment", ({ id }) => ({ label: "Delete a moment", records: [id] }));
}
