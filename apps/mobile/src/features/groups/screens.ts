import { defineScreens } from "../../navigation/screens";

export const groupScreens = defineScreens<never>({});
