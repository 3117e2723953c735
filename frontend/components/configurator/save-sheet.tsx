import type { DoorItem } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { Field } from '@/components/ui/field';
import { Note } from '@/components/ui/note';
import { Sheet } from '@/components/ui/sheet';
import { useOpenTab } from '@/hooks/use-routing';
import { newId } from '@/services/new-id';
import { DESIGN_NAME_MAX, designName, saveDesign, useDesigns } from '@/stores/designs';
import { toast } from '@/stores/toast';

interface SaveSheetProps {
  item: DoorItem;
  /** The design that this door was opened from, or last saved as. */
  designId: string | undefined;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function SaveSheet({ item, designId, onSaved, onClose }: SaveSheetProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const existing = useDesigns().find((design) => design.id === designId);
  const [name, setName] = useState(existing?.name ?? (item.door.choice.room || item.name));
  const [failed, setFailed] = useState(false);
  // Fixed while the sheet is open, so that a double tap saves one design.
  const [freshId] = useState(newId);

  const saveAs = async (id: string) => {
    if (!(await saveDesign(item, designName(name, existing?.name ?? ''), id))) return setFailed(true);
    onClose();
    onSaved(id);
    toast({
      text: t('configurator.save.done'),
      tone: 'good',
      action: { label: t('configurator.save.view'), onPress: () => openTab('Saved') },
    });
  };
  // Under another name it is another design, unless the shopper asks to replace the first.
  const isRenamed = existing !== undefined && designName(name, existing.name) !== existing.name;
  const asNew = {
    label: t(existing ? 'configurator.save.asNew' : 'configurator.save.confirm'),
    onPress: () => saveAs(freshId),
  };
  const inPlace = existing && {
    label: isRenamed ? t('configurator.save.replace', { name: existing.name }) : t('configurator.save.update'),
    onPress: () => saveAs(existing.id),
  };
  const [main, other] = inPlace && !isRenamed ? [inPlace, asNew] : [asNew, inPlace];

  return (
    <Sheet title={t('configurator.save.title')} onClose={onClose}>
      <Field
        label={t('configurator.save.name')}
        hint={t('configurator.save.nameHint')}
        value={name}
        maxLength={DESIGN_NAME_MAX}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={main.onPress}
      />
      {failed && <Note tone="bad" icon="alert-circle" text={t('common.notStored')} />}
      <ActionButton {...main} />
      {other && <ActionButton look="soft" {...other} />}
    </Sheet>
  );
}
