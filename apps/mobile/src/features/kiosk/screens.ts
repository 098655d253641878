import { defineScreens } from "../../navigation/screens";

export const kioskScreens = defineScreens<never>({});
