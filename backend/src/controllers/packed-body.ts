import type { Request, Response } from 'express';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_SIZE_HINT } = zlib.constants;

const PACKERS = {
  br: (bytes: Buffer) =>
    promisify(zlib.brotliCompress)(bytes, {
      params: { [BROTLI_PARAM_QUALITY]: 6, [BROTLI_PARAM_SIZE_HINT]: bytes.length },
    }),
  gzip: (bytes: Buffer) => promisify(zlib.gzip)(bytes, { level: 9 }),
};
type Encoding = keyof typeof PACKERS;
const ENCODINGS = Object.keys(PACKERS) as Encoding[];

/** Below this a reply fits in one packet as it is. */
const WORTH_PACKING_BYTES = 1024;

/** A reply that many clients get, compressed at most once for each encoding, off the main thread. */
export class PackedBody {
  private readonly packed: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(readonly bytes: Buffer) {}

  async send(req: Request, res: Response): Promise<void> {
    const encoding = this.bytes.length >= WORTH_PACKING_BYTES && ENCODINGS.find((name) => req.acceptsEncodings(name));
    const body = encoding ? await (this.packed[encoding] ??= PACKERS[encoding](this.bytes)) : this.bytes;
    if (encoding) res.setHeader('Content-Encoding', encoding);
    res.setHeader('Vary', 'Accept-Encoding');
    res.setHeader('Content-Length', body.length);
    res.end(body);
  }
}
