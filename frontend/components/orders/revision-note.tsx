import type { Revision } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { makeStyles, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { longDate } from '@/locales/dates';

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.s, backgroundColor: colors.wash },
  title: { flex: 1 },
}));

export function RevisionNote({ revision: { message, readyOn } }: { revision: Revision }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="chatbubble-ellipses" size={19} color="onWash" />
        <Txt kind="strong" color="onWash" role="heading" aria-level={2} style={styles.title}>
          {t('orders.revised')}
        </Txt>
      </Row>
      {message ? (
        <Txt kind="small" selectable>
          {message}
        </Txt>
      ) : null}
      {readyOn ? <Txt kind="label">{t('orders.readyBy', { date: longDate(readyOn, language) })}</Txt> : null}
    </Card>
  );
}
