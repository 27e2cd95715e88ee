import { Component } from 'react';

import FailureScreen from './FailureScreen';

/** Replaces its children with an offer to restart when one of them throws while rendering. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    const { platform, children } = this.props;
    if (!error) return children;
    return <FailureScreen title="Tidemark hit a snag" error={error} platform={platform} />;
  }
}
