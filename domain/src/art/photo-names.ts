import type { DoorModel } from '../catalog/door-records';
import { soundedWords } from '../catalog/search';

type Named = Pick<DoorModel, 'name' | 'collection' | 'article'>;

export interface PhotoMatch<Model> {
  /** The one model that the file is named for. */
  model: Model | undefined;
  /** Without one: those that it may be meant for. */
  candidates: Model[];
}

/** What a file manager adds to a name: "Verona (2).jpg", "Верона — копия.jpeg.webp". */
const ADDED = /(\s*\(\d+\)|[\s_—–(-]+(copy|копия)( \d+)?\)?|\.(jpe?g|jfif|png|webp|tiff?|avif|gif|heic))+$/i;

/** A camera's running number is no article. */
const FROM_CAMERA = /^(img|dsc[fn]?|pxl|photo|image|screenshot|whatsapp image)[\s_-]*\d{4}/i;

/** A shorter article, such as 12, is too easily a size or a count when it stands among other words. */
const TELLING_LENGTH = 4;

const EXACT = { article: 3000, name: 2000, withoutZeros: 1000 };

const withoutZeros = (text: string) => text.replace(/\b0+(?=\d)/g, '');

function holdsAll(words: string[], wanted: string[]): boolean {
  const count = (among: string[], word: string) => among.filter((other) => other === word).length;
  return wanted.length > 0 && wanted.every((word) => count(words, word) >= count(wanted, word));
}

/** Finds a file's model by the article or the name in its file name. The one that explains most of the name wins. */
export function photoMatcher<Model extends Named>(models: readonly Model[]): (fileName: string) => PhotoMatch<Model> {
  const known = models.map((model) => ({
    model,
    article: soundedWords(model.article ?? '').join(' '),
    name: soundedWords(model.name),
    collection: soundedWords(model.collection),
  }));

  return (fileName) => {
    const words = soundedWords(fileName.normalize().replace(ADDED, ''));
    const whole = words.join(' ');
    const scored = known.map(({ model, article, name, collection }) => {
      if (article && article === whole) return { model, score: EXACT.article };
      if (whole && name.join(' ') === whole) return { model, score: EXACT.name };
      if (article && withoutZeros(article) === withoutZeros(whole)) return { model, score: EXACT.withoutZeros };
      if (FROM_CAMERA.test(fileName)) return { model, score: 0 };
      const place = article ? ` ${whole} `.indexOf(` ${article} `) : -1;
      const isTelling = place >= 0 && article.length >= TELLING_LENGTH;
      const byArticle = isTelling ? 100 + article.length : place === 0 ? 0.25 : 0;
      const byName = holdsAll(words, name) ? name.length + (holdsAll(words, collection) ? 0.5 : 0) : 0;
      return { model, score: byArticle + byName };
    });
    const top = scored.reduce((most, { score }) => Math.max(most, score), 0);
    const best =
      top > 0 ? scored.filter(({ score }) => score === top) : known.filter(({ name }) => holdsAll(name, words));
    const candidates = best.map(({ model }) => model);
    return top > 0 && candidates.length === 1
      ? { model: candidates[0], candidates: [] }
      : { model: undefined, candidates };
  };
}
