import { defineScreens } from "../../navigation/screens";

export const upkeepScreens = defineScreens<never>({});
