import { Component, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/common';
import { crashReports } from '@/services/crashes';

interface Props {
  children: ReactNode;
  /** Gives the fallback a back button. */
  title?: string;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    crashReports.record(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title={this.props.title}>
        <EmptyState
          icon="bandage-outline"
          title="This screen could not be shown"
          text="Your data is safe. Check your connection and try again."
        >
          <Button label="Try again" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
