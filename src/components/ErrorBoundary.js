import { Component } from 'react';

import { i18n } from '../i18n';
import Button from './Button';
import EmptyState from './EmptyState';

/** Replaces a tree that threw while rendering with a message and a button that mounts it again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
      >
        <Button title={i18n.t('common.retry')} onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
