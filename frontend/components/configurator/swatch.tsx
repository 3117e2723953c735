import { formatCount, type DoorOption, type OptionKind } from '@doors/domain';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Block } from '@/components/ui/bare';
import { Glyph } from '@/components/ui/glyph';
import { Picture } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { ROUND, SPACE, themed } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { feel } from '@/services/device/haptics';

export const SWATCH_WIDTH = 78;

const useSheet = themed((colors) => ({
  swatch: { alignItems: 'center', paddingTop: SPACE.s },
  ring: {
    width: 62,
    height: 62,
    padding: 2,
    marginBottom: 2,
    borderRadius: ROUND.m + 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.link },
  face: {
    flex: 1,
    borderRadius: ROUND.m - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    borderRadius: ROUND.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  // Drawn with borders, since an icon would have to be shaped as text within the tap's frame.
  mark: {
    width: 5,
    height: 9,
    marginTop: -2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.onFill,
    transform: [{ rotate: '45deg' }],
  },
}));

interface SwatchProps {
  kind: OptionKind;
  option: DoorOption | null;
  chosen: boolean;
  onChoose: (kind: OptionKind, id: string | null) => void;
}

export const Swatch = memo(function Swatch({ kind, option, chosen, onChoose }: SwatchProps) {
  const sheet = useSheet();
  const { t, language, money } = useWords();
  const width = SWATCH_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const name = option?.name ?? t('configurator.none');
  const adds = option?.priceDelta ?? 0;
  const choose = () => {
    feel.choice();
    onChoose(kind, option?.id ?? null);
  };
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      aria-label={`${name}, ${adds ? `+${money(adds)}` : t('common.included')}`}
      style={[sheet.swatch, { width }]}
      onPress={choose}
    >
      <Block style={[sheet.ring, chosen && sheet.chosen]}>
        {option ? (
          <Picture url={option.swatchUrl} style={sheet.face} />
        ) : (
          <Block style={sheet.face}>
            <Glyph name="ban-outline" size={24} color="inkFaint" />
          </Block>
        )}
        {chosen && (
          <Block style={sheet.tick}>
            <Block style={sheet.mark} />
          </Block>
        )}
      </Block>
      <Txt kind="tag" center>
        {name}
      </Txt>
      <Txt kind="caption" color="inkSecond" center>
        {adds ? `+${formatCount(adds, language)}` : t('common.included')}
      </Txt>
    </Press>
  );
});
