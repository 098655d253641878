import { defineScreens } from "../../navigation/screens";

export const textingScreens = defineScreens<never>({});
