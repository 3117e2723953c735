import type { PlacedPixels, Pixels } from '../../pictures/pixels';

const mixed = (under = 0, over = 0, opacity: number) =>
  ((under * (255 - opacity) + over * opacity) * 257 + 32896) >> 16;

/**
 * A copy of the opaque RGB `ground` with RGB or RGBA pictures laid over it. sharp's `composite` does the same in
 * floating point over the whole picture, which for hundreds of gallery pictures takes longer than encoding them.
 */
export function pasteAll(ground: Pixels, pictures: PlacedPixels[]): Pixels {
  const data = Buffer.from(ground.data);
  for (const { input, raw, left, top } of pictures) {
    const rowBytes = raw.width * raw.channels;
    for (let y = 0; y < raw.height; y++) {
      let to = ((top + y) * ground.raw.width + left) * 3;
      const end = (y + 1) * rowBytes;
      if (raw.channels === 3) {
        input.copy(data, to, y * rowBytes, end);
        continue;
      }
      for (let from = y * rowBytes; from < end; from += 4, to += 3) {
        const opacity = input[from + 3] ?? 0;
        if (opacity === 0) continue;
        data[to] = mixed(data[to], input[from], opacity);
        data[to + 1] = mixed(data[to + 1], input[from + 1], opacity);
        data[to + 2] = mixed(data[to + 2], input[from + 2], opacity);
      }
    }
  }
  return { data, raw: ground.raw };
}
