import type { Highlights } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton, RoundButton } from '@/components/ui/buttons';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { makeStyles, RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useOpenLink } from '@/hooks/use-open-link';

/** Staff type a network's name freely, in either script. */
const LOGOS: [RegExp, IconName][] = [
  [/^(vk|вк)/, 'logo-vk'],
  [/telegram|телеграм/, 'paper-plane'],
  [/youtube|ютуб/, 'logo-youtube'],
  [/instagram|инстаграм/, 'logo-instagram'],
  [/pinterest|пинтерест/, 'logo-pinterest'],
  [/whatsapp|ватсап/, 'logo-whatsapp'],
  [/facebook|фейсбук/, 'logo-facebook'],
];

const logoOf = (network: string) => LOGOS.find(([name]) => name.test(network.toLowerCase()))?.[1];

const useStyles = makeStyles((colors) => ({
  named: { maxWidth: '100%', paddingHorizontal: SPACE.l, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));

/** A network whose logo we lack shows its name. */
export function SocialIcons({ links }: { links: Highlights['socialLinks'] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (links.length === 0) return null;
  return (
    <>
      <Txt kind="small" color="inkSecond" center style={{ marginTop: SPACE.s }}>
        {t('home.follow')}
      </Txt>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.m }}>
        {links.map(({ id, network, url }) => {
          const logo = logoOf(network);
          const link = { role: 'link', label: network, onPress: () => openLink(url) } as const;
          return logo ? (
            <RoundButton key={id} icon={logo} color="link" {...link} />
          ) : (
            <ActionButton key={id} look="plain" style={styles.named} {...link} />
          );
        })}
      </Row>
    </>
  );
}
