import type { RequestHandler } from 'express';
import { hash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PackedBody } from './packed-body';

/** Where Expo and Vite put files whose names hold a hash of their content. */
const HASHED = /^\/(_expo\/static|assets)\//;

const INDEX = '/index.html';

function filesByUrl(root: string): Map<string, string> {
  const entries = existsSync(root) ? readdirSync(root, { recursive: true, withFileTypes: true }) : [];
  const files = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(files.map((file) => [`/${path.relative(root, file).replaceAll(path.sep, '/')}`, file]));
}

async function load(file: string) {
  const bytes = await readFile(file);
  return { body: new PackedBody(bytes), etag: `W/"${hash('sha1', bytes, 'base64url')}"` };
}

/** Serves a single-page build as it was at the start. A path with no file extension is one of its screens. */
export function builtSite(root: string): RequestHandler {
  const files = filesByUrl(root);
  const loaded = new Map<string, Awaited<ReturnType<typeof load>>>();

  return async (req, res, next) => {
    if (req.method !== 'GET' && req.method !== 'HEAD') return next();
    const asked = decodeURIComponent(req.path);
    const isScreen = path.extname(asked) === '' && !HASHED.test(asked) && req.accepts('html');
    const url = isScreen ? INDEX : asked;
    const file = files.get(url);
    if (!file) return next();

    const asset = loaded.get(file) ?? (await load(file));
    loaded.set(file, asset);
    res.type(path.extname(file));
    res.set({
      ETag: asset.etag,
      'Cache-Control': HASHED.test(url) ? 'public, max-age=31536000, immutable' : 'no-cache',
    });
    if (req.fresh) res.status(304).end();
    else await asset.body.send(req, res);
  };
}
