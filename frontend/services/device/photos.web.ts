import type * as Phone from './photos';

const PIXELS_PER_POINT = 3;

export const mayAddPhotos: typeof Phone.mayAddPhotos = async () => true;

/** The scene is only images and fills, each clipped by its parent, so they are drawn again where they lie. */
export const savePhotoOf: typeof Phone.savePhotoOf = async (view) => {
  const scene = view as unknown as HTMLElement;
  const frame = scene.getBoundingClientRect();
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(frame.width * PIXELS_PER_POINT);
  canvas.height = Math.round(frame.height * PIXELS_PER_POINT);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw a picture.');

  // Edges land on whole pixels, so that neighbouring slices leave no seam.
  const pixels = (points: number) => Math.round(points * PIXELS_PER_POINT);
  const placeOf = (element: Element) => {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const [x, y] = [pixels(left - frame.left), pixels(top - frame.top)];
    return [x, y, pixels(right - frame.left) - x, pixels(bottom - frame.top) - y] as const;
  };
  for (const element of scene.querySelectorAll('*')) {
    const parent = element.parentElement ?? scene;
    const [clipX, clipY, clipWidth, clipHeight] = placeOf(parent);
    const isOval = getComputedStyle(parent).borderRadius === '50%';
    const [x, y, width, height] = placeOf(element);
    const { backgroundColor, transform } = getComputedStyle(element);
    const flip = Math.sign(new DOMMatrix(transform).a);
    pen.save();
    pen.beginPath();
    pen.roundRect(clipX, clipY, clipWidth, clipHeight, isOval ? { x: clipWidth / 2, y: clipHeight / 2 } : 0);
    pen.clip();
    pen.fillStyle = backgroundColor;
    pen.fillRect(x, y, width, height);
    pen.scale(flip, 1);
    if (element instanceof HTMLImageElement) pen.drawImage(element, flip * x, y, flip * width, height);
    pen.restore();
  }

  const link = { href: canvas.toDataURL('image/jpeg', 0.92), download: 'door-in-room.jpg' };
  Object.assign(document.createElement('a'), link).click();
  return 'downloaded';
};
