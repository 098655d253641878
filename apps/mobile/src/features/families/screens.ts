import { defineScreens } from "../../navigation/screens";

export const familyScreens = defineScreens<never>({});
