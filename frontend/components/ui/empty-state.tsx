import { View } from 'react-native';
import { ActionButton } from './buttons';
import { Icon, type IconName } from './icon';
import { SPACE, makeStyles } from './tokens';
import { Txt } from './txt';

const useStyles = makeStyles(() => ({
  box: { alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.huge, paddingHorizontal: SPACE.m },
  hint: { maxWidth: 320 },
  action: { marginTop: SPACE.l, minWidth: 180, paddingHorizontal: SPACE.xl },
}));

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** An empty, missing or failed screen: what happened, and a way on. */
export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name={icon} size={56} color="inkFaint" />
      <Txt kind="heading" role="heading" aria-level={2} center>
        {title}
      </Txt>
      {hint ? (
        <Txt kind="small" color="inkSecond" center style={styles.hint}>
          {hint}
        </Txt>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}
