import { defineScreens } from "../../navigation/screens";

export const personScreens = defineScreens<never>({});
