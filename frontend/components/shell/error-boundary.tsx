import i18next from 'i18next';
import { Component, type ErrorInfo, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { logger } from '@/services/logger';

/** Keeps a screen's crash within that screen, so that the tabs and the send queue go on working. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    logger.error(`A screen crashed${componentStack ?? ''}`, error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const { t } = i18next;
    return (
      <Page title={t('common.appName')}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.broken')}
          hint={t('common.brokenHint')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    );
  }
}
