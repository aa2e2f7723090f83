import { Component, type ReactNode } from 'react';

import { Button, EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { StandaloneScreen } from './StandaloneScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Offers to remount the screens after a render error. The stores live above it and keep their state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <StandaloneScreen>
        <EmptyState
          illustration="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button
            label={t('common.crash.action')}
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </StandaloneScreen>
    );
  }
}
