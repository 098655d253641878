import { defineScreens } from "../../navigation/screens";
import { CodeScreen } from "./code-screen";
import { EmailScreen } from "./email-screen";
import { JoinScreen } from "./join-screen";
import { NewMinistryScreen } from "./new-ministry-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    SignIn: undefined;
    SignInCode: undefined;
    Join: undefined;
    NewMinistry: undefined;
  }
}

export const signInScreens = defineScreens({
  SignIn: { component: EmailScreen, path: "sign-in", title: "Sign in" },
  SignInCode: { component: CodeScreen, path: "sign-in/code", title: "Enter your code" },
});

/** For someone who is signed in, but not yet to a ministry. */
export const joinScreens = defineScreens({
  Join: { component: JoinScreen, path: "welcome", title: "Welcome" },
  NewMinistry: { component: NewMinistryScreen, path: "welcome/new", title: "New ministry" },
});
