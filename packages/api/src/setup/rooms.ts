import { useQueuedWrite, type QueuedWrite } from "../core";
import { useSetup } from "./setup";

export function useAddRoomMutation(): QueuedWrite<"addRoom"> {
  return useQueuedWrite("addRoom", ({ id, name }) => ({ label: `Add the room ${name}`, records: [id] }));
}

export function useUpdateRoomMutation(): QueuedWrite<"updateRoom"> {
  const { nameOf } = useSetup();
  return useQueuedWrite("updateRoom", ({ id }) => ({
    label: `Change the room ${nameOf(id)}`,
    records: [id],
  }));
}

export function useOrderRoomsMutation(): QueuedWrite<"orderRooms"> {
  return useQueuedWrite("orderRooms", () => ({ label: "Change the order of the rooms", records: [] }));
}
