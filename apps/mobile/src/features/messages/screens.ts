import { defineScreens } from "../../navigation/screens";

export const messageScreens = defineScreens<never>({});
