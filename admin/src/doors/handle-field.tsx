import { FileBox } from '../fields/file-fields';
import { wording } from '../words/wording';

const useWords = wording(
  {
    label: 'Picture on the door',
    hint: 'For handles. A straight-on photo of one handle, on a plain or transparent background. Shoppers see it on their door.',
  },
  {
    label: 'Вид на двери',
    hint: 'Для ручек. Фото одной ручки спереди, на однотонном или прозрачном фоне. Покупатель увидит её на своей двери.',
  },
);

export function HandleField() {
  return <FileBox name="layerUrl" {...useWords()} purpose="handle" optional />;
}
