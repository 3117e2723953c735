import {
  adviseSize,
  CUSTOM_HEIGHT,
  CUSTOM_WIDTH,
  customSizeSurcharge,
  formatSize,
  openingFor,
  type DoorModel,
  type Size,
} from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { LengthField } from '@/components/ui/length-field';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useCatalog } from '@/hooks/use-catalog';
import { useLocale } from '@/hooks/use-locale';
import { useOpening } from '@/hooks/use-opening';
import { useStack } from '@/hooks/use-routing';

interface OpeningSheetProps {
  model: DoorModel;
  onChoose: (size: Size, isCustomSize: boolean) => void;
  onClose: () => void;
}

function Advice({ model, opening, onChoose, onClose }: OpeningSheetProps & { opening: Size }) {
  const { t } = useTranslation();
  const { language, money } = useLocale();
  const stack = useStack();
  const settings = useCatalog()?.catalog.settings;
  if (!settings) return null;
  const advice = adviseSize(model, opening, settings);
  const closeAnd = (next: () => void) => () => {
    onClose();
    next();
  };

  if (advice.size) {
    const values = { size: formatSize(advice.size, language), price: money(customSizeSurcharge(model)) };
    return (
      <>
        <Note tone="good" icon="checkmark-circle" text={t(`configurator.opening.${advice.kind}`, values)} />
        <ActionButton
          label={t('configurator.opening.use')}
          onPress={closeAnd(() => onChoose(advice.size, advice.kind === 'custom'))}
        />
      </>
    );
  }
  const { kind, needed, nearest } = advice;
  const why = t(`configurator.opening.${kind === 'no_double' ? 'out_of_range' : kind}`, {
    size: formatSize(needed, language),
    width: CUSTOM_WIDTH,
    height: CUSTOM_HEIGHT,
  });
  const closest =
    nearest &&
    t('configurator.opening.nearest', { size: formatSize(nearest, language), ...openingFor(nearest, settings) });
  return (
    <>
      <Note text={closest ? `${why} ${closest}` : why} />
      {kind === 'no_custom_size' && (
        <ActionButton
          look="soft"
          label={t('configurator.opening.seePremium')}
          onPress={closeAnd(() => stack.navigate('Premium'))}
        />
      )}
      <ActionButton
        look="soft"
        label={t('configurator.opening.askUs')}
        onPress={closeAnd(() => stack.navigate('Feedback', { topic: 'custom_project' }))}
      />
    </>
  );
}

/** Turns a measured wall opening into the size to order. The opening is shared with the door systems' fit check. */
function OpeningSheet({ model, onChoose, onClose }: OpeningSheetProps) {
  const { t } = useTranslation();
  const { opening, fieldOf } = useOpening();
  const { widthMm, heightMm } = opening;
  const field = (side: keyof Size) => (
    <View style={{ flex: 1 }}>
      <LengthField {...fieldOf(side)} />
    </View>
  );
  return (
    <Sheet title={t('configurator.opening.title')} onClose={onClose}>
      <Txt kind="small" color="inkSecond">
        {t('configurator.opening.how')}
      </Txt>
      <Row style={{ alignItems: 'flex-start' }}>
        {field('widthMm')}
        {field('heightMm')}
      </Row>
      {widthMm !== null && heightMm !== null && (
        <Advice model={model} opening={{ widthMm, heightMm }} onChoose={onChoose} onClose={onClose} />
      )}
    </Sheet>
  );
}

export function OpeningButton(props: Omit<OpeningSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        look="plain"
        icon="resize"
        label={t('configurator.opening.title')}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setOpen(true)}
      />
      {open && <OpeningSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
