import { defineScreens } from "../../navigation/screens";

export const statsScreens = defineScreens<never>({});
