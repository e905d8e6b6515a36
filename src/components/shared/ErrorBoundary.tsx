import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen
        footer={
          <Button
            label="Restart"
            icon="refresh"
            onPress={() => this.setState({ hasError: false })}
          />
        }
      >
        <ScrollContent>
          <EmptyView
            icon="wrench-outline"
            tone="watch"
            title="Wearline hit a snag"
            message="Your scans and repairs are safe. Restart to carry on."
          />
        </ScrollContent>
      </Screen>
    );
  }
}
