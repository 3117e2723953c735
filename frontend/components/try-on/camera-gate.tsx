import type { ReconciledDoor } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSettings } from '@/components/shell/use-open-settings';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useAccess } from '@/hooks/use-access';
import { cameraAccess } from '@/services/device/camera';
import { TryOnCamera } from './try-on-camera';

/** The try-on once the camera may be used and works; until then, why not. */
export function CameraGate({ door }: { door: ReconciledDoor }) {
  const { t } = useTranslation();
  const { access, ask } = useAccess(cameraAccess);
  const { openSettings, directions } = useOpenSettings(ask);
  const [failed, setFailed] = useState(false);
  if (access === 'granted' && !failed) return <TryOnCamera door={door} onCameraFail={() => setFailed(true)} />;

  const retry = () => {
    setFailed(false);
    ask();
  };
  return (
    <Page title={t('tryOn.title')}>
      {access === null && <EmptyState icon="camera-outline" title={t('tryOn.asking')} hint={t('tryOn.deniedHint')} />}
      {(access === 'denied' || access === 'askable') && (
        <EmptyState
          icon="camera-outline"
          title={t('tryOn.denied')}
          hint={t('tryOn.deniedHint')}
          action={{ label: t('tryOn.openSettings'), onPress: openSettings }}
        />
      )}
      {(access === 'absent' || access === 'granted') && (
        <EmptyState
          icon="videocam-off-outline"
          title={t('tryOn.absent')}
          hint={t('tryOn.absentHint')}
          action={{ label: t('common.checkAgain'), onPress: retry }}
        />
      )}
      {directions}
    </Page>
  );
}
