import { isRefusal, useStanding } from "@lambkin/api";
import { Callout, TextField, toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormFooter, useRouteForm } from "../../components/forms";
import type { ScreenProps } from "../../navigation/screens";
import { useSentCode } from "./use-sent-code";
import { WelcomePage } from "./welcome-page";

export function EmailScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { farewell } = useStanding();
  const { sent, send } = useSentCode();
  const form = useRouteForm("requestCode", { email: farewell?.email ?? sent?.email ?? "" });

  const submit = (): Promise<boolean> =>
    form.submit(async ({ email }) => {
      await send(email).catch((error: unknown) => {
        // The hour's codes are used up, but the last one can still be entered.
        if (!isRefusal(error, "too_many") || sent?.email !== email) throw error;
        toast(error.problem.detail, "alarm");
      });
      navigation.navigate("SignInCode");
    });

  return (
    <WelcomePage
      title="Welcome to Lambkin"
      message="Every kid known by name, checked in with care, and safely home."
    >
      {farewell?.expired && (
        <Callout
          tone="honey"
          text="You were signed out. Sign in again, and anything unsent will go through."
        />
      )}
      <TextField
        label="Email"
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        hint="No password needed. We'll email you a 6-digit code."
        onSubmitEditing={submit}
        {...form.field("email")}
      />
      <FormFooter form={form} label="Send code" onPress={submit} />
    </WelcomePage>
  );
}
