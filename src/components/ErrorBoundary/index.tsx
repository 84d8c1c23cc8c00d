import { Component, type PropsWithChildren } from 'react';
import { messageOf } from '../../core/text';
import { FailureMessage } from '../StateMessage';

interface State {
  error: string | null;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: unknown): State {
    return { error: messageOf(error) };
  }

  override render() {
    const { error } = this.state;
    if (error === null) return this.props.children;
    const text = 'Something went wrong on this screen. Your sessions are kept.';
    return <FailureMessage text={text} detail={error} onRetry={() => this.setState({ error: null })} />;
  }
}
