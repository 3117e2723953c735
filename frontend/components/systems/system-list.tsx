import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import { pickDoor } from '@/hooks/use-shown-door';
import type { LoadedCatalog } from '@/stores/catalog';
import { NoSystems, RequestButton } from './request';
import { SystemCard } from './system-card';
import { useSectionPictures } from './use-section-pictures';

export function SystemList({ loaded }: { loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { doorSystems } = loaded.catalog;
  useSectionPictures(loaded);
  // The configurator leads here, and its door must win over one picked on an earlier visit.
  useEffect(() => pickDoor(), []);

  if (doorSystems.length === 0) return <NoSystems title={t('systems.title')} />;
  return (
    <Page title={t('systems.title')}>
      <Txt color="inkSecond">{t('systems.lead')}</Txt>
      <ListRow
        lead={<IconTile name="git-compare" tint="green" />}
        title={t('systems.compare.invite')}
        detail={t('systems.compare.inviteHint')}
        onPress={() => stack.navigate('SystemCompare')}
      />
      {doorSystems.map((system) => (
        <SystemCard key={system.id} system={system} />
      ))}
      <RequestButton />
    </Page>
  );
}
