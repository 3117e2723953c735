import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Press } from '@/components/ui/press';
import { SPACE, TARGET, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import type { LinkedSection } from './sections';

export const STRIP_HEIGHT = TARGET + 1;

const useStyles = makeStyles((colors) => ({
  strip: { flexGrow: 0, height: STRIP_HEIGHT, borderBottomWidth: 1, borderColor: colors.line },
  links: { flexGrow: 1, paddingHorizontal: SPACE.s },
  link: {
    flexGrow: 1,
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.link },
}));

interface SectionStripProps {
  links: LinkedSection[];
  current: LinkedSection;
  onShow: (section: LinkedSection) => void;
}

export function SectionStrip({ links, current, onShow }: SectionStripProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { terms } = useLocale();
  const labels = { ...terms.optionKind, opening: t('configurator.size'), fittings: t('configurator.fittings.link') };

  // In Russian or with large text the strip is wider than a phone.
  const strip = useRef<ScrollView>(null);
  const inSecondHalf = links.indexOf(current) >= links.length / 2;
  useEffect(() => {
    if (!inSecondHalf) return;
    const view = strip.current;
    view?.scrollToEnd({ animated: false });
    return () => view?.scrollTo({ x: 0, animated: false });
  }, [inSecondHalf]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label={t('configurator.sections')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.links}
    >
      {links.map((link) => (
        <Press
          key={link}
          role="tab"
          aria-selected={link === current}
          style={[styles.link, link === current && styles.current]}
          onPress={() => onShow(link)}
        >
          <Txt kind="label" color={link === current ? 'link' : 'inkSecond'}>
            {labels[link]}
          </Txt>
        </Press>
      ))}
    </ScrollView>
  );
}
