import { DOOR_TERMS, MEASURES, ROOM_MAX, type Measure } from '@doors/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Section } from '@/components/ui/section';
import { RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import type { OpeningForm } from '@/hooks/use-opening';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { setPreference, usePreference } from '@/stores/preferences';
import { useFigures } from '../use-figures';
import { OpeningFields } from './opening-fields';

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS.m,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});

/** The room that came from the configurator, for a shopper who goes on to measure another. */
function RoomField() {
  const { language } = useLocale();
  const wentThrough = useRefusalToast();
  const [room] = useState(usePreference('openingRoom'));
  if (room === '') return null;
  return (
    <Field
      label={DOOR_TERMS[language].caption.room}
      defaultValue={room}
      maxLength={ROOM_MAX}
      onChangeText={(text) => void setPreference('openingRoom', text.trim()).then(wentThrough)}
    />
  );
}

interface FoldingOpeningProps {
  form: OpeningForm;
  measures?: Measure[];
  /** Starts as one line even with nothing measured. */
  optional?: boolean;
}

/** The opening's fields as a card, with any action as its child. */
export function OpeningCard({
  form,
  measures = MEASURES,
  children,
}: Omit<FoldingOpeningProps, 'optional'> & { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Section title={t('systems.compare.opening')}>
      <OpeningFields form={form} measures={measures} />
      <RoomField />
      {children}
    </Section>
  );
}

/** The opening's fields, which fold to one line once they are filled. */
export function FoldingOpening({ form, measures = MEASURES, optional }: FoldingOpeningProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { size } = useFigures();
  const { opening, isTyping, hasError } = form;
  const hasSize = opening.widthMm !== null && opening.heightMm !== null;
  const isFull = measures.every((measure) => opening[measure] !== null);
  // A form that is being filled folds after its last field. One that was reopened when full waits for Done.
  const [mode, setMode] = useState<'untouched' | 'filling' | 'changing' | 'folded'>('untouched');
  if (mode === 'untouched' && isTyping) setMode('filling');
  const folded = { untouched: hasSize || optional, filling: isFull && !isTyping, changing: false, folded: true }[mode];

  if (!folded || hasError) {
    return (
      <OpeningCard form={form} measures={measures}>
        {!hasError && (
          <ActionButton compact look="soft" label={t('systems.compare.done')} onPress={() => setMode('folded')} />
        )}
      </OpeningCard>
    );
  }
  const isEmpty = (opening.widthMm ?? opening.heightMm) === null;
  const wall = opening.wallThicknessMm !== null && `${DOOR_TERMS[language].wall}\u00a0${opening.wallThicknessMm}`;
  return (
    <Press aria-expanded={false} onPress={() => setMode(isFull ? 'changing' : 'filling')}>
      <Card style={styles.line}>
        <Icon name="resize" size={18} color="link" />
        <Txt kind="label" style={styles.words}>
          {isEmpty ? t('systems.compare.opening') : [size(opening), wall].filter(Boolean).join(' · ')}
        </Txt>
        <Txt kind="label" color="link">
          {t(isEmpty ? 'systems.compare.add' : 'systems.compare.change')}
        </Txt>
      </Card>
    </Press>
  );
}
