import type { Output } from "@lambkin/contract";
import { defineRead, useDirectWrite, useRead, type DirectWrite, type Read } from "../core";

const lastPromotionRead = defineRead("getLastPromotion");

export function useLastPromotionQuery(): Read<Output<"getLastPromotion">> {
  return useRead(lastPromotionRead, {});
}

export function usePromoteGradesMutation(): DirectWrite<"promoteGrades"> {
  return useDirectWrite("promoteGrades");
}

export function useUndoPromotionMutation(): DirectWrite<"undoPromotion"> {
  return useDirectWrite("undoPromotion");
}
