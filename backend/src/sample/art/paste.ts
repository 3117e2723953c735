import type { PlacedPixels, Pixels } from '../../pictures/pixels';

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
        const opacity = (input[from + 3] ?? 0) / 255;
        if (opacity === 0) continue;
        for (let channel = 0; channel < 3; channel++) {
          const under = data[to + channel] ?? 0;
          data[to + channel] = under + ((input[from + channel] ?? 0) - under) * opacity + 0.5;
        }
      }
    }
  }
  return { data, raw: ground.raw };
}
