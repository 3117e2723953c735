import { projectFacts, type ProjectAttachment } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

/** A longer value reads better as a paragraph under its label. */
const LONGEST_VALUE = 32;

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.s },
  head: { gap: SPACE.m, marginBottom: SPACE.xs },
  title: { flex: 1 },
  remove: { backgroundColor: colors.inset },
}));

/** All that goes to staff with the message, in the words that they will read. */
export function AttachmentCard({ attachment, onRemove }: { attachment: ProjectAttachment; onRemove: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <Card role="group" aria-label={t('feedback.attached')} style={styles.card}>
      <Row style={styles.head}>
        <IconTile name="attach" tint="blue" size={44} />
        <Txt kind="strong" style={styles.title}>
          {t('feedback.attached')}
        </Txt>
        <RoundButton icon="close" label={t('feedback.detach')} style={styles.remove} onPress={onRemove} />
      </Row>
      {projectFacts(attachment, language).map(([label, value], at) =>
        value.length <= LONGEST_VALUE ? (
          <Fact key={at} label={label} value={value} />
        ) : (
          <View key={at} accessible>
            <Txt kind="small" color="inkSecond">
              {label}
            </Txt>
            <Txt kind="small">{value}</Txt>
          </View>
        ),
      )}
    </Card>
  );
}
