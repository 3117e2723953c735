import type { RequestHandler } from 'express';

export type RouteTable = Record<
  string,
  Partial<Record<'get' | 'post' | 'put' | 'delete', RequestHandler | RequestHandler[]>>
>;
