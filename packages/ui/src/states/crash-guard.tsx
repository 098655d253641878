import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Button } from "../controls/button";
import { Page } from "../layout/page";
import { EmptyState } from "./empty-state";

export interface CrashGuardProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export function CrashGuard({ onError, children }: CrashGuardProps): ReactElement {
  return (
    <ErrorBoundary
      onError={onError}
      fallbackRender={({ resetErrorBoundary }) => (
        <Page title="">
          <EmptyState
            icon="bandage-outline"
            tone="alarm"
            title="Something went wrong"
            message="Everything that you saved is safe."
          >
            <Button label="Try again" onPress={resetErrorBoundary} />
          </EmptyState>
        </Page>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
