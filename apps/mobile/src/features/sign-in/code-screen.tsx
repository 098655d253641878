import { useVerifyCodeMutation } from "@lambkin/api";
import { signInCodeLength } from "@lambkin/contract";
import { CodeField, toast } from "@lambkin/ui";
import { useEffect, type ReactNode } from "react";
import { FormFooter, useRouteForm } from "../../components/forms";
import type { ScreenProps } from "../../navigation/screens";
import { ResendButton } from "./resend-button";
import { useSentCode } from "./use-sent-code";
import { WelcomePage } from "./welcome-page";

export function CodeScreen({ navigation }: ScreenProps<"SignInCode">): ReactNode {
  const { sent, send } = useSentCode();
  const verify = useVerifyCodeMutation();
  const form = useRouteForm("verifyCode", { email: sent?.email ?? "", code: "" });
  const code = form.field("code");

  useEffect(() => {
    if (!sent) navigation.popTo("SignIn");
  }, [sent, navigation]);
  if (!sent) return null;

  return (
    <WelcomePage title="Check your email" message={`We sent a 6-digit code to ${sent.email}.`}>
      <CodeField
        {...code}
        label="Code"
        length={signInCodeLength}
        autoFocus
        autoComplete="one-time-code"
        onChange={(digits) => {
          if (form.busy || digits === code.value) return;
          code.onChange(digits);
          if (digits.length === signInCodeLength) void form.submit(verify);
        }}
      />
      <FormFooter form={form} label="Sign in" onPress={() => form.submit(verify)} />
      <ResendButton
        sentAt={sent.sentAt}
        onPress={async () => {
          await send(sent.email);
          code.onChange("");
          toast("A new code is on its way");
        }}
      />
    </WelcomePage>
  );
}
