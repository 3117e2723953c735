import { OPENING_SIDES, readMillimetres, readOpeningSide, type OpeningReading, type OpeningSide } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Captioned, InputBox } from '@/components/ui/field';
import { LENGTH_INPUT } from '@/components/ui/length-field';
import { Row } from '@/components/ui/row';
import type { DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ChoiceGroup } from './choice-group';
import { OpeningVerdict } from './opening-verdict';
import { Remark } from './remark';
import { useTextScale } from './swatch-row';
import { useOpeningInputs } from './use-opening-inputs';

const NARROWEST_FIELD = 88;

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap', alignItems: 'flex-end' },
  field: { flex: 1 },
  link: { alignSelf: 'flex-start' },
});

interface OpeningFieldsProps {
  draft: DoorDraft;
  autoFocus: boolean;
  onType: () => void;
}

/** The measured wall opening, which advises the size as it is typed. */
export function OpeningFields({ draft, autoFocus, onType }: OpeningFieldsProps) {
  const { t } = useTranslation();
  const { fault: faultText } = useLocale();
  const minWidth = NARROWEST_FIELD * useTextScale();
  const { typed, inputProps, unfinished } = useOpeningInputs(draft, onType);

  const faultOf = (side: OpeningSide) => (side === unfinished ? undefined : readOpeningSide(side, typed[side]).fault);
  const wrong = OPENING_SIDES.filter(faultOf);
  const inCentimetres = OPENING_SIDES.filter((side) => readOpeningSide(side, typed[side]).fault === 'centimetres');
  const asMillimetres = (side: OpeningSide) => (readMillimetres(typed[side]) ?? 0) * 10;
  const explain = (side: OpeningSide, fault: OpeningReading['fault']) => {
    if (fault === 'centimetres') return t('common.centimetres', { mm: asMillimetres(side) });
    return fault === 'unreadable' ? t('common.wholeMm') : faultText(fault);
  };

  return (
    <ChoiceGroup title={t('configurator.opening.title')} detail={t('configurator.optional')}>
      <Row style={styles.fields}>
        {OPENING_SIDES.map((side) => (
          <View key={side} style={[styles.field, { minWidth }]}>
            <Captioned label={t(`configurator.opening.short.${side}`)}>
              <InputBox
                {...LENGTH_INPUT}
                {...inputProps(side)}
                label={t(`configurator.opening.full.${side}`)}
                autoFocus={autoFocus && side === 'widthMm'}
                wrong={wrong.includes(side)}
              />
            </Captioned>
          </View>
        ))}
      </Row>
      {/* Above the faults, since one more may appear while it is being pressed. */}
      {inCentimetres.some(faultOf) && (
        <ActionButton
          look="soft"
          compact
          label={t('configurator.opening.convert')}
          style={styles.link}
          onPress={() => inCentimetres.forEach((side) => draft.typeOpening(side, String(asMillimetres(side))))}
        />
      )}
      {wrong.map((side) => (
        <Remark
          key={side}
          tone="bad"
          text={`${t(`configurator.opening.short.${side}`)}: ${explain(side, faultOf(side))}`}
        />
      ))}
      {wrong.length === 0 && <OpeningVerdict draft={draft} />}
    </ChoiceGroup>
  );
}
