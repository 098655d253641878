import { defineScreens } from "../../navigation/screens";

export const attendanceScreens = defineScreens<never>({});
