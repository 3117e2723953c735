import type { SystemDocument } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { useOpenLink } from '@/hooks/use-open-link';
import { mediaUri } from '@/services/media';

const styles = StyleSheet.create({
  link: { flexShrink: 1, alignSelf: 'flex-start', marginVertical: -6 },
  line: { justifyContent: 'space-between' },
});

/** Opens a document or a web page, either of which needs a connection. */
export function EvidenceLink({ label, url, icon }: { label: string; url: string; icon?: IconName }) {
  const openLink = useOpenLink();
  const { offline } = useCatalogStatus();
  return (
    <ActionButton
      look="plain"
      role="link"
      icon={icon ?? 'document-text-outline'}
      label={label}
      disabled={offline}
      style={styles.link}
      onPress={() => openLink(url)}
    />
  );
}

/** Installation sheets and the like. */
export function Documents({ documents }: { documents: SystemDocument[] }) {
  const { t } = useTranslation();
  const { offline } = useCatalogStatus();
  if (documents.length === 0) return null;
  return (
    <Section title={t('systems.documents')}>
      {documents.map(({ title, url, isSample }, at) => (
        <Row key={at} style={styles.line}>
          <EvidenceLink label={title} url={mediaUri(url)} />
          {isSample && (
            <Row>
              <Tag tone="notice" label={t('common.sample')} />
            </Row>
          )}
        </Row>
      ))}
      {offline && (
        <Txt kind="caption" color="inkFaint">
          {t('systems.claims.needsConnection')}
        </Txt>
      )}
    </Section>
  );
}
