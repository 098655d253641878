import { defineScreens } from "../../navigation/screens";

export const momentScreens = defineScreens<never>({});
