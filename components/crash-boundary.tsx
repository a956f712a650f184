import { hide as hideSplash } from "expo-splash-screen";
import { Component, type ReactNode } from "react";

import { TEXT } from "@/constants/texts";
import { reportCrash } from "@/lib/crash-reports";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { CenteredScreen } from "./screen";

type CrashBoundaryProps = { children: ReactNode };
type CrashBoundaryState = { crashed: boolean };

/** Restart mounts everything inside afresh, from the home screen. Stored records are not touched. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    hideSplash();
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <CenteredScreen>
        <EmptyState
          icon="bandage"
          title={TEXT.common.crashTitle}
          body={TEXT.common.crashBody}
        >
          <Button
            label={TEXT.common.restart}
            onPress={() => this.setState({ crashed: false })}
          />
        </EmptyState>
      </CenteredScreen>
    );
  }
}
