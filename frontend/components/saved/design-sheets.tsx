import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { Field } from '@/components/ui/field';
import { ItemRow } from '@/components/ui/item-row';
import { Note } from '@/components/ui/note';
import { Sheet } from '@/components/ui/sheet';
import { deleteDesign, DESIGN_NAME_MAX, renameDesign, type SavedDesign } from '@/stores/designs';
import { toast } from '@/stores/toast';

interface DesignSheetProps {
  design: SavedDesign;
  onClose: () => void;
}

export function RenameSheet({ design, onClose }: DesignSheetProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(design.name);
  const [error, setError] = useState<string>();
  const save = async () => {
    if (name.trim() === '') setError(t('saved.nameNeeded'));
    else if (await renameDesign(design.id, name)) onClose();
    else setError(t('common.notStored'));
  };
  return (
    <Sheet title={t('saved.rename')} onClose={onClose}>
      <Field
        autoFocus
        selectTextOnFocus
        label={t('saved.name')}
        value={name}
        error={error}
        maxLength={DESIGN_NAME_MAX}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void save()}
      />
      <ActionButton label={t('saved.save')} onPress={() => void save()} />
    </Sheet>
  );
}

export function DeleteSheet({ design, onClose }: DesignSheetProps) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const confirm = async () => {
    if (!(await deleteDesign(design.id))) return setFailed(true);
    onClose();
    toast({ text: t('saved.deleted'), tone: 'good' });
  };
  return (
    <Sheet title={t('saved.confirmDelete')} onClose={onClose}>
      <ItemRow item={design.item} title={design.name} />
      {failed && <Note tone="bad" icon="alert-circle" text={t('common.notStored')} />}
      <ActionButton look="danger" label={t('saved.delete')} onPress={() => void confirm()} />
      <ActionButton look="soft" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
