import { useRemembered, useRequestCodeMutation } from "@lambkin/api";

export interface SentCode {
  email: string;
  sentAt: number;
}

/** Remembered, because a phone's browser may reload the page while its owner fetches the code from their mail. */
export function useSentCode(): { sent: SentCode | undefined; send: (email: string) => Promise<void> } {
  const [sent, remember] = useRemembered<SentCode>("sign-in");
  const requestCode = useRequestCodeMutation();
  return {
    sent,
    send: (email) => requestCode({ email }).then(() => remember({ email, sentAt: Date.now() })),
  };
}
