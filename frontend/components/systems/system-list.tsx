import { appraise, trustedMeasurements } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GridRow, inRowsOf } from '@/components/ui/grid-row';
import { IconTile } from '@/components/ui/icon';
import { useCardColumns } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { useStack } from '@/hooks/use-routing';
import type { LoadedCatalog } from '@/stores/catalog';
import { usePreference } from '@/stores/preferences';
import { CompatibleNote } from './icon-line';
import { NoSystems, RequestButton } from './request';
import { SystemCard } from './system-card';
import { useFigures } from './use-figures';
import { useSectionPictures } from './use-section-pictures';

const styles = StyleSheet.create({
  request: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});

export function SystemList({ loaded }: { loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const { size } = useFigures();
  const stack = useStack();
  const opening = trustedMeasurements(usePreference('opening'));
  const columns = useCardColumns();
  const { doorSystems, settings } = loaded.catalog;
  useSectionPictures(loaded);

  if (doorSystems.length === 0) return <NoSystems title={t('systems.title')} />;
  return (
    <Page wide title={t('systems.title')}>
      <CompatibleNote />
      <ListRow
        lead={<IconTile name="git-compare" tint="green" size={44} />}
        title={t('systems.compare.invite')}
        detail={
          opening.widthMm === null
            ? t('systems.compare.inviteHint')
            : t('systems.compare.inviteFor', { size: size(opening) })
        }
        onPress={() => stack.navigate('SystemCompare')}
      />
      {inRowsOf(columns, doorSystems).map((row, at) => (
        <GridRow key={at} columns={columns}>
          {row.map((system) => (
            <SystemCard key={system.id} system={system} appraisal={appraise(system, opening, settings)} />
          ))}
        </GridRow>
      ))}
      <View style={styles.request}>
        <RequestButton />
      </View>
    </Page>
  );
}
