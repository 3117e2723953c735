import {
  adviseForOpening,
  CUSTOM_HEIGHT,
  CUSTOM_WIDTH,
  customSizeSurcharge,
  leafSizeText,
  openingMisfits,
  openingSize,
  SIZE_SIDES,
  sizeOf,
  type DoorSize,
  type SizeAdvice,
} from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { useProjectLinks } from '@/hooks/use-project-links';
import { useStack } from '@/hooks/use-routing';
import { Remark } from './remark';

const styles = StyleSheet.create({ ways: { flexWrap: 'wrap' }, way: { flexShrink: 1 } });

function Fits({ draft, size }: { draft: DoorDraft; size: DoorSize }) {
  const { t } = useTranslation();
  const price = useLocale().money(customSizeSurcharge(draft.model) * size.leaves);
  const door = `${size.isCustomSize ? 'custom' : 'standard'}${size.leaves === 2 ? 'Pair' : 'Leaf'}` as const;
  return <Remark tone="good" text={t(`configurator.opening.fits.${door}`, { size: leafSizeText(size), price })} />;
}

/** What to do about a door that does not fit. */
function WaysOn({ draft, advice }: { draft: DoorDraft; advice: SizeAdvice }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { askForProject } = useProjectLinks();
  const way = (label: string, onPress: () => void) => (
    <ActionButton compact look="soft" label={label} style={styles.way} onPress={onPress} />
  );
  if (advice.size)
    return <Row>{way(t('configurator.opening.use', { size: leafSizeText(advice.size) }), draft.followOpening)}</Row>;

  const values = { size: leafSizeText(advice.needed), width: CUSTOM_WIDTH, height: CUSTOM_HEIGHT };
  return (
    <>
      <Txt kind="small" color="inkSecond">
        {t(`configurator.opening.${advice.kind}`, values)}
      </Txt>
      <Row style={styles.ways}>
        {advice.kind === 'no_custom_size' && way(t('configurator.opening.seePremium'), () => stack.navigate('Premium'))}
        {way(t('configurator.opening.askUs'), () => askForProject(draft.now().choice))}
      </Row>
    </>
  );
}

/** Whether the chosen size fits the opening. A misfit warns and never blocks. */
export function OpeningVerdict({ draft }: { draft: DoorDraft }) {
  const { t } = useTranslation();
  const door = useDrafted(draft, ({ choice }) => ({ ...sizeOf(choice), opening: choice.opening }));
  const misfits = openingMisfits(door, draft.settings);
  const needs = SIZE_SIDES.flatMap((side) =>
    misfits[side] ? [t(`configurator.opening.needs.${side}`, { ...misfits[side] })] : [],
  );

  if (needs.length > 0)
    return (
      <>
        <Remark
          tone="notice"
          text={t('configurator.opening.misfit', { size: leafSizeText(door), needs: needs.join(', ') })}
        />
        <WaysOn draft={draft} advice={adviseForOpening(draft.model, door.opening, draft.settings)} />
      </>
    );
  if (openingSize(door.opening)) return <Fits draft={draft} size={door} />;
  return (
    <Txt kind="small" color="inkFaint">
      {t('configurator.opening.how')}
    </Txt>
  );
}
