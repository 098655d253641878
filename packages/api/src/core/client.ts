import type { DeviceServices } from "@lambkin/device";
import { noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { Line } from "./line";
import { loadSession, ministryOf, ownerOf, saveSession, type Session } from "./session";
import type { Transport } from "./transport";
import { takingTurns } from "./turns";
import { Workspace } from "./workspace";

export interface AppServices extends DeviceServices {
  transport: Transport;
}

export interface Standing {
  session: Session | null;
  workspace: Workspace;
  /** Changes whenever the workspace does, so that no screen outlives its session. */
  key: string;
  /** What the sign-in screen should know about the session that just ended. */
  farewell?: { email?: string; expired?: boolean };
}

const isRevoked = (session: Session | null): boolean => session?.kind === "kiosk" && session.revoked === true;
const keyOf = (session: Session | null): string =>
  [ownerOf(session), session?.token, isRevoked(session)].join();

/** Who is using this device, and the moves from one session to the next. */
export class Client {
  readonly standing = createStore<Standing | undefined>(() => undefined);
  private readonly inTurn = takingTurns();

  constructor(
    readonly services: AppServices,
    /** Says that a change is safe on the device but not yet on the server. */
    readonly announceWaiting: (message: string) => void,
  ) {}

  /** Rejects where storage can't be read, which is not a sign-out. */
  start(): Promise<void> {
    return this.inTurn(async () => this.show(await loadSession(this.services)));
  }

  stop(): void {
    this.standing.getState()?.workspace.close();
    this.standing.setState(undefined, true);
  }

  /** Stores a session and moves to it. Where it is a new one, the reads of the old one are wiped. */
  enter(session: Session | null, farewell?: Standing["farewell"]): Promise<void> {
    return this.inTurn(async () => {
      await saveSession(this.services, session);
      await this.show(session, farewell);
    });
  }

  /** News about the current session. It is dropped if that session has ended in the meantime. */
  update(session: Session): Promise<void> {
    return this.inTurn(async () => {
      if ((await loadSession(this.services))?.token !== session.token) return;
      await saveSession(this.services, session);
      await this.show(session);
    });
  }

  async enterAccount(token: string): Promise<void> {
    const account = await new Line(this.services.transport, token).call("getAccount");
    await this.enter({ kind: "account", token, account });
  }

  /** Signs the account out here, even offline, and moves to the next session, if there is one. */
  async signOut(next: Session | null = null): Promise<void> {
    const line = new Line(this.services.transport, this.standing.getState()?.session?.token);
    await this.enter(next);
    await line.call("signOut").catch(noop);
  }

  /** Follows a sign-in or sign-out in another tab. After an offline sign-out the server still accepts the token. */
  private reloadSession(): void {
    this.inTurn(async () => {
      const stored = await loadSession(this.services);
      const current = this.standing.getState();
      if (current && current.key !== keyOf(stored)) await this.show(stored);
    }).catch((error: unknown) => this.services.crashes.record(error));
  }

  /** The server no longer knows this token. */
  private expire(token: string): Promise<void> {
    return this.inTurn(async () => {
      const session = this.standing.getState()?.session;
      if (session?.token !== token) return;
      const stored = await loadSession(this.services);
      // Another tab may have moved the device on already, to kiosk mode for one.
      if (stored?.token !== token) return this.show(stored);

      const next = session.kind === "kiosk" ? { ...session, revoked: true } : null;
      await saveSession(this.services, next);
      await this.show(
        next,
        session.kind === "account" ? { email: session.account.email, expired: true } : undefined,
      );
    });
  }

  private async show(session: Session | null, farewell?: Standing["farewell"]): Promise<void> {
    const before = this.standing.getState();
    const key = keyOf(session);
    if (before?.key === key) return this.standing.setState({ ...before, session, farewell }, true);

    const { transport, crashes } = this.services;
    const line = new Line(transport, session?.token, () => {
      if (session) this.expire(session.token).catch((error: unknown) => crashes.record(error));
    });
    const latest = (): Session | null => {
      const standing = this.standing.getState();
      return standing?.key === key ? standing.session : session;
    };
    const workspace = new Workspace(line, this.services, latest, () => this.reloadSession());

    before?.workspace.close();
    await before?.workspace.wipe();
    await workspace.open();
    this.standing.setState({ session, workspace, key, farewell }, true);
    if (ministryOf(session) && !isRevoked(session)) workspace.connect();
  }
}
