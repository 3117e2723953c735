import { directionPlan, DIRECTIONS, DOOR_TERMS, type DoorChoice } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { DiagramView } from '@/components/ui/diagram-view';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, TARGET, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { haptics } from '@/services/device/haptics';
import { ChoiceGroup } from './choice-group';
import { CornerTick } from './corner-tick';
import { useTextScale } from './swatch-row';

const PLAN_WIDTH = 60;

const useStyles = makeStyles((colors) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  plan: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.m,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.link },
  unknown: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: SPACE.xs },
}));

/** Four plans from above, so that no one has to know what a "left door" is. */
export function DirectionPicker({ draft }: { draft: DoorDraft }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const terms = DOOR_TERMS[useLocale().language];
  const [hinges, swing, leaves] = useDrafted(
    draft,
    ({ choice }) => [choice.hinges, choice.swing, choice.leaves] as const,
  );
  const flexBasis = useTextScale() > 1.2 ? '40%' : '20%';
  const isUnknown = !hinges || !swing;
  const choose = (direction: Pick<DoorChoice, 'hinges' | 'swing'>) => {
    haptics.choice();
    // A number pad has no key that closes it, and the measuring is over.
    Keyboard.dismiss();
    draft.choose(direction);
  };
  return (
    <ChoiceGroup
      title={terms.caption.direction}
      detail={t(leaves === 2 ? 'configurator.direction.firstLeaf' : 'configurator.direction.seenFrom')}
    >
      <View role="radiogroup" aria-label={terms.caption.direction}>
        <View style={styles.plans}>
          {DIRECTIONS.map((direction, at) => {
            const chosen = direction.hinges === hinges && direction.swing === swing;
            return (
              <Press
                key={at}
                role="radio"
                aria-checked={chosen}
                style={[styles.plan, chosen && styles.chosen, { flexBasis }]}
                onPress={() => choose(direction)}
              >
                <DiagramView diagram={directionPlan(direction, leaves)} width={PLAN_WIDTH} />
                <Txt kind="tag" center>
                  {`${terms.hinges[direction.hinges]}, ${t(`configurator.direction.${direction.swing}`)}`}
                </Txt>
                {chosen && <CornerTick />}
              </Press>
            );
          })}
        </View>
        <Press
          role="radio"
          aria-checked={isUnknown}
          style={styles.unknown}
          onPress={() => choose({ hinges: null, swing: null })}
        >
          <Icon name={isUnknown ? 'radio-button-on' : 'radio-button-off'} size={18} color="link" />
          <Txt kind="label" color="link">
            {t('configurator.direction.unknown')}
          </Txt>
        </Press>
      </View>
    </ChoiceGroup>
  );
}
