import { describeItem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/row';
import { SPACE, TARGET, TYPE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import type { DoorActions } from '../preview';

const LARGEST_TEXT = 1.3;
const USUAL_PHONE = 360;

const styles = StyleSheet.create({ words: { flex: 1 }, buttons: { gap: SPACE.s } });

interface DoorSummaryProps {
  draft: DoorDraft;
  height: number;
  actions: DoorActions;
}

/** Beside the thumbnail: the door in as many lines as `height` holds, and the large picture's actions. */
export function DoorSummary({ draft, height, actions }: DoorSummaryProps) {
  const { t } = useTranslation();
  return (
    <Row style={{ height }}>
      <Words draft={draft} height={height} />
      <View style={[styles.buttons, { flexDirection: height < 2 * TARGET + SPACE.s ? 'row' : 'column' }]}>
        <RoundButton icon="scan-outline" label={t('configurator.tryOn')} onPress={actions.onTryOn} />
        <RoundButton icon="bookmark-outline" label={t('configurator.save.title')} onPress={actions.onSave} />
      </View>
    </Row>
  );
}

function Words({ draft, height }: Omit<DoorSummaryProps, 'actions'>) {
  const { language } = useLocale();
  const { room, name, finish, size, direction } = useDrafted(draft, ({ item }) => describeItem(item, language));
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, LARGEST_TEXT);
  const lines = Math.floor((height / textScale - TYPE.strong.lineHeight) / TYPE.caption.lineHeight);
  const holdsAll = lines > 4 && (width >= USUAL_PHONE || !direction);
  const details = holdsAll ? [finish, size, direction] : [size, direction];
  return (
    <View testID="door-summary" style={styles.words}>
      <Txt kind="strong" numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
        {room || name}
      </Txt>
      {lines > 0 && (
        <Txt kind="caption" color="inkSecond" numberOfLines={lines} maxFontSizeMultiplier={LARGEST_TEXT}>
          {details.filter(Boolean).join('\n')}
        </Txt>
      )}
    </View>
  );
}
