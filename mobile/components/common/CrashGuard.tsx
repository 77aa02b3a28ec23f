import { reloadAppAsync } from "expo";
import { Component, type ReactNode } from "react";
import { ErrorState } from "./States";

/** A fault in one screen must not leave a door with a blank page. */
export class CrashGuard extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error === null) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong. Your scans are kept"
        error={this.state.error}
        onRetry={() => void reloadAppAsync()}
      />
    );
  }
}
