import { Block } from '@/components/ui/bare';
import { RoundButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/surfaces';
import { toast } from '@/components/ui/toast';
import { ROUND, SPACE, themed } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useScheme } from '@/hooks/use-scheme';
import { useWords } from '@/hooks/use-words';

const useSheet = themed((colors) => ({
  header: { gap: SPACE.m, paddingTop: SPACE.xl },
  logo: {
    width: 56,
    height: 56,
    borderRadius: ROUND.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.wash,
  },
  leaf: {
    width: 18,
    height: 28,
    borderRadius: 3,
    justifyContent: 'center',
    paddingLeft: 3,
    backgroundColor: colors.link,
  },
  knob: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.card },
  names: { flex: 1 },
}));

export function HomeHeader() {
  const sheet = useSheet();
  const { t } = useWords();
  const { scheme, switchScheme } = useScheme();
  const dark = scheme === 'dark';
  const onSwitch = async () => {
    if (!(await switchScheme())) toast({ text: t('common.notStored'), tone: 'bad' });
  };
  return (
    <Row style={sheet.header}>
      <Block style={sheet.logo}>
        <Block style={sheet.leaf}>
          <Block style={sheet.knob} />
        </Block>
      </Block>
      <Block style={sheet.names}>
        <Txt kind="title" role="heading" maxFontSizeMultiplier={1.4}>
          {t('common.appName')}
        </Txt>
        <Txt kind="caption" color="inkSecond">
          {t('home.tagline')}
        </Txt>
      </Block>
      <RoundButton
        icon={dark ? 'sunny' : 'moon'}
        color="inkSecond"
        label={t(dark ? 'home.toLight' : 'home.toDark')}
        onPress={onSwitch}
      />
    </Row>
  );
}
