import { defineScreens } from "../../navigation/screens";

export const eventScreens = defineScreens<never>({});
