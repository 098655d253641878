import { z } from "zod";

/** Stops the boot with a sentence that names the setting. */
export class SettingError extends Error {}

const address = (scheme: RegExp, example: string): z.ZodString => {
  const help = `must be an address like ${example}`;
  return z.string(help).regex(scheme, help);
};

const portHelp = "must be a port number";
const senderHelp = "must be a sender like Grace Kids <kids@example.org>";

const proxy = z.union([z.enum(["loopback", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environment = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, "postgres://lambkin:password@localhost/lambkin"),
  SMTP_URL: address(/^smtps?:\/\/./, "smtps://user:password@mail.example.org"),
  MAIL_FROM: z.string(senderHelp).regex(/^[^\r\n]*\S@\S+$/, senderHelp),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an address like https://kids.example.org" })
    .transform((url) => new URL(url).origin),
  PUSH_RELAY_URL: address(/^(https?:\/\/[\w.-]+(:\d+)?(\/\S*)?)?$/, "http://gorush:8088").optional(),
  PORT: z.coerce.number(portHelp).int(portHelp).min(0, portHelp).max(65_535, portHelp).default(3000),
  HOST: z.string().min(1).default("127.0.0.1"),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (list) => list.every((it) => proxy.safeParse(it).success),
      "must be loopback, uniquelocal, or addresses and ranges with commas between",
    )
    .optional(),
  LOG_LEVEL: z
    .enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent")
    .default("info"),
});

export function readEnvironment(source: NodeJS.ProcessEnv): z.output<typeof environment> {
  const result = environment.safeParse(source);
  if (result.success) return result.data;
  throw new SettingError(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"),
  );
}
