import { createElement, useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { LoadingRows } from '@/components/ui/skeleton';
import { afterPaint } from '@/services/after-paint';
import { logger } from '@/services/logger';
import type { LATER_SCREENS, LaterRoute } from './later-screens';

// One chunk holds them all: with several, Metro moves what they share into a script that Home must wait for.
const useChunk = create<{ screens?: typeof LATER_SCREENS; failed?: boolean }>(() => ({}));

function fetchChunk(): void {
  import('./later-screens').then(
    (chunk) => useChunk.setState({ screens: chunk.LATER_SCREENS }),
    (error: unknown) => {
      logger.error('The screens did not load', error);
      useChunk.setState({ failed: true });
    },
  );
}

/** Fetches the other screens as soon as Home is painted, so that they are there if the connection then drops. */
export const useScreensAhead = () => useEffect(() => afterPaint(fetchChunk), []);

function LaterScreen({ name }: { name: LaterRoute }) {
  const { t } = useTranslation();
  const { screens, failed } = useChunk();
  if (screens) return createElement(screens[name]());
  return (
    <Page title={t('common.appName')}>
      {failed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.connect')}
          action={{ label: t('common.retry'), onPress: () => location.reload() }}
        />
      ) : (
        <LoadingRows />
      )}
    </Page>
  );
}

const wrappers: Partial<Record<LaterRoute, ComponentType>> = {};

export const screenFor = (name: LaterRoute): ComponentType => (wrappers[name] ??= () => <LaterScreen name={name} />);
