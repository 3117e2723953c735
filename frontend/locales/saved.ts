import { pair } from './pair';

export const saved = pair(
  {
    title: 'Saved designs',
    empty: 'No saved designs yet',
    emptyHint: 'Save doors as you configure them, to compare them or order later.',
    rename: 'Rename design',
    renameNamed: 'Rename {{name}}',
    name: 'Design name',
    nameNeeded: 'Enter a name',
    save: 'Save',
    delete: 'Delete',
    deleteNamed: 'Delete {{name}}',
    confirmDelete: 'Delete this design?',
    deleted: 'Design deleted',
  },
  {
    title: 'Эскизы',
    empty: 'Эскизов пока нет',
    emptyHint: 'Сохраняйте собранные двери, чтобы сравнить их или заказать позже.',
    rename: 'Переименовать',
    renameNamed: 'Переименовать {{name}}',
    name: 'Название эскиза',
    nameNeeded: 'Введите название',
    save: 'Сохранить',
    delete: 'Удалить',
    deleteNamed: 'Удалить {{name}}',
    confirmDelete: 'Удалить эскиз?',
    deleted: 'Эскиз удалён',
  },
);
