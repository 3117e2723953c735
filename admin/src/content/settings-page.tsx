import { shopSettingsSchema, type ShopSettings } from '@doors/domain';
import { useSnapshot } from '../api/queries';
import { SpanBoxes } from '../fields/figure-box';
import { TextBox } from '../fields/text-fields';
import { Waiting } from '../parts/failure';
import { Page, Panel } from '../parts/page';
import { RecordForm } from '../records/record-form';
import { useSettingsWords } from './words';

// An emptied version must be an error, and not fall back to the default that lets every old app in.
const schema = shopSettingsSchema.extend({ minAppVersion: shopSettingsSchema.shape.minAppVersion.unwrap() });

export function SettingsPage() {
  const words = useSettingsWords();
  const settings = useSnapshot<ShopSettings & { updatedAt: string }>('settings');
  return (
    <Page section="settings">
      {settings.data ? (
        <RecordForm
          key={settings.data.updatedAt}
          schema={schema}
          initial={settings.data}
          method="PUT"
          path="settings"
          onSaved={() => void settings.refetch()}
        >
          <Panel title={words.app}>
            <TextBox name="minAppVersion" label={words.minVersion} hint={words.minVersionHint} />
            <TextBox name="privacyPolicyUrl" label={words.privacy} hint={words.privacyHint} type="url" />
          </Panel>
          <Panel title={words.prices}>
            <TextBox name="priceCovers" label={words.priceCovers} hint={words.priceCoversHint} />
          </Panel>
          <Panel title={words.allowances} hint={words.allowancesHint}>
            <SpanBoxes name="widthAllowance" label={words.width} />
            <SpanBoxes name="heightAllowance" label={words.height} />
          </Panel>
        </RecordForm>
      ) : (
        <Waiting query={settings} />
      )}
    </Page>
  );
}
