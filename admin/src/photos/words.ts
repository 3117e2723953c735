import { wording } from '../words/wording';

export const usePhotoWords = wording(
  {
    photo: 'Photo of the door',
    correct: 'Correct',
    correctTitle: 'Edges, handle and panes',
    guidesHint: 'Put the four guides on the edges of the leaf, inside the frame. Arrow keys move them finely.',
    useDoor: 'Use this door',
    mirrored: 'Mirrored, since every door is kept with its handle on the left. Shoppers see the hand that they choose.',
    grainy:
      'The wood grain in this photo may show on pale finishes. A photo of this model in its palest, smoothest finish works best.',
    noHandle: 'No handle was found, so one is drawn in the usual place. If the photo has one, mark it.',
  },
  {
    photo: 'Фото двери',
    correct: 'Поправить',
    correctTitle: 'Края, ручка и стёкла',
    guidesHint: 'Поставьте четыре направляющие по краям полотна, без коробки. Стрелки на клавиатуре двигают их точнее.',
    useDoor: 'Готово',
    mirrored: 'Отражено: все двери хранятся с ручкой слева. Покупатель увидит то открывание, которое выберет.',
    grainy:
      'Текстура дерева с этого фото может проступить на светлых покрытиях. Лучше всего подходит фото модели в самом светлом и гладком покрытии.',
    noHandle: 'Ручка не найдена и нарисована на обычном месте. Если на фото она есть, отметьте её.',
  },
);
