import { mayCall, specOf, type Membership, type Ministry, type RouteName } from "@lambkin/contract";
import type { DeviceServices } from "@lambkin/device";
import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import type { Client, Standing } from "./client";
import type { Connection } from "./line";
import { grantsIn, ministryOf } from "./session";

type Scope = Standing & { client: Client };

const ScopeContext = createContext<Scope | undefined>(undefined);

/** Shows nothing until the client has started. */
export function ClientScope({ client, children }: { client: Client; children: ReactNode }): ReactNode {
  const standing = useStore(client.standing);
  const scope = useMemo(() => standing && { ...standing, client }, [standing, client]);
  if (!scope) return null;
  return (
    <ScopeContext key={scope.key} value={scope}>
      <QueryClientProvider client={scope.workspace.reads.queries}>{children}</QueryClientProvider>
    </ScopeContext>
  );
}

export function useStanding(): Scope {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error("This needs a ClientScope above it");
  return scope;
}

export function useDevice(): DeviceServices {
  return useStanding().client.services;
}

export function useConnection(): Connection {
  return useStore(useStanding().workspace.line.connection);
}

/** For staff, parent and kiosk screens. */
export function useMinistry(): Ministry {
  const ministry = ministryOf(useStanding().session);
  if (!ministry) throw new Error("This screen needs a ministry");
  return ministry;
}

/** For staff and parent screens. */
export function useMe(): Membership["member"] & { email: string } {
  const { session } = useStanding();
  if (session?.kind !== "account" || !session.account.current) throw new Error("This screen needs a member");
  const { email, current } = session.account;
  return { ...current.member, email };
}

/** Whether the server would allow a route. A control that a role can't use is not shown. */
export function useMay(route: RouteName): boolean {
  return mayCall(specOf(route), grantsIn(useStanding().session));
}
