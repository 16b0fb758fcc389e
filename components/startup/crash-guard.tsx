import { Component, type ReactNode } from 'react';

import { StartupMessage } from '@/components/startup/startup-message';

type State = { hasCrashed: boolean };

/** Catches a screen that throws. The store lies outside it, so the draft and the round are still there afterwards. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StartupMessage
        message="Oops! Twig tripped. Your work is safe."
        action="Go back"
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
