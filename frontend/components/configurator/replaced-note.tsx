import { DOOR_TERMS } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/ui/buttons';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';

const styles = StyleSheet.create({ note: { flex: 1 } });

/** Names whatever was wanted but is not on offer. It stands by the price, which is never scrolled away. */
export function ReplacedNote({ draft }: { draft: DoorDraft }) {
  const { t } = useTranslation();
  const { terms, language } = useLocale();
  const replaced = useDrafted(draft, (state) => state.replaced);
  if (replaced.length === 0) return null;
  const names = { ...terms.optionKind, ...DOOR_TERMS[language].caption, leaves: t('configurator.leaves') };
  const parts = replaced.map((part) => names[part].toLowerCase()).join(', ');
  return (
    <Row>
      <View style={styles.note}>
        <Note text={t('configurator.replaced', { parts })} />
      </View>
      <RoundButton icon="close" label={t('configurator.dismiss')} onPress={draft.acceptReplacements} />
    </Row>
  );
}
