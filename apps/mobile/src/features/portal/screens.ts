import { defineScreens } from "../../navigation/screens";

export const portalScreens = defineScreens<never>({});
