import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useScheme } from '@/hooks/use-scheme';
import { toast } from '@/stores/toast';

const useStyles = makeStyles((colors) => ({
  header: { gap: SPACE.s, paddingTop: SPACE.xl },
  logo: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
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
  const styles = useStyles();
  const { t } = useTranslation();
  const { scheme, switchScheme } = useScheme();
  const dark = scheme === 'dark';
  const onSwitch = async () => {
    if (!(await switchScheme())) toast({ text: t('common.notStored'), tone: 'bad' });
  };
  return (
    <Row style={styles.header}>
      <View style={styles.logo}>
        <View style={styles.leaf}>
          <View style={styles.knob} />
        </View>
      </View>
      <View style={styles.names}>
        <Txt kind="title" role="heading" maxFontSizeMultiplier={1.4}>
          {t('common.appName')}
        </Txt>
        <Txt kind="caption" color="inkSecond">
          {t('home.tagline')}
        </Txt>
      </View>
      <RoundButton
        icon={dark ? 'sunny' : 'moon'}
        color="inkSecond"
        label={t(dark ? 'home.toLight' : 'home.toDark')}
        onPress={onSwitch}
      />
    </Row>
  );
}
