import type { DoorItem } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { Field } from '@/components/ui/field';
import { Note } from '@/components/ui/note';
import { Sheet } from '@/components/ui/sheet';
import { useOpenTab } from '@/hooks/use-routing';
import { newId } from '@/services/new-id';
import { DESIGN_NAME_MAX, saveDesign, useDesigns } from '@/stores/designs';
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
  const [name, setName] = useState(existing?.name ?? item.name);
  const [failed, setFailed] = useState(false);
  // Fixed while the sheet is open, so that a double tap saves one design.
  const [freshId] = useState(newId);

  const saveAs = async (id: string) => {
    if (!(await saveDesign(item, name, id))) return setFailed(true);
    onClose();
    onSaved(id);
    toast({
      text: t('configurator.save.done'),
      tone: 'good',
      action: { label: t('configurator.save.view'), onPress: () => openTab('Saved') },
    });
  };
  const save = () => saveAs(existing?.id ?? freshId);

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
        onSubmitEditing={save}
      />
      {failed && <Note tone="bad" icon="alert-circle" text={t('common.notStored')} />}
      <ActionButton label={t(existing ? 'configurator.save.update' : 'configurator.save.confirm')} onPress={save} />
      {existing && <ActionButton look="soft" label={t('configurator.save.asNew')} onPress={() => saveAs(freshId)} />}
    </Sheet>
  );
}
