import { Component, type ReactNode } from 'react';

/** Shows `instead` once its children have crashed, so that the rest of the app goes on working. */
export class Contained extends Component<{ instead?: ReactNode; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    return this.state.failed ? this.props.instead : this.props.children;
  }
}
