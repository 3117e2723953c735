import { foldText, type SocialLink } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/buttons';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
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

const logoOf = (network: string) => LOGOS.find(([name]) => name.test(foldText(network)))?.[1] ?? 'globe-outline';

export function SocialIcons({ links }: { links: SocialLink[] }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (links.length === 0) return null;
  return (
    <>
      <Txt kind="small" color="inkSecond" center style={{ marginTop: SPACE.s }}>
        {t('home.follow')}
      </Txt>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.m }}>
        {links.map(({ id, network, url }) => (
          <RoundButton
            key={id}
            role="link"
            icon={logoOf(network)}
            color="link"
            label={network}
            onPress={() => openLink(url)}
          />
        ))}
      </Row>
    </>
  );
}
