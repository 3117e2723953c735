import {
  catalogReplySchema,
  errorReplySchema,
  feedbackReceiptSchema,
  MAX_LINES,
  mediaUrl,
  newsItemSchema,
  orderLineSchema,
  orderReceiptSchema,
  recordId,
  socialLinkSchema,
  trackingReplySchema,
  z,
  type Highlights,
} from '@doors/domain';
import { feedbackRequestSchema, orderRequestSchema } from '@doors/domain/src/forms';
import { toJSONSchema } from 'zod';
import { version } from '../package.json';
import { catalogQuerySchema } from './controllers/catalog';
import { ordersQuerySchema } from './controllers/submissions';

const REQUESTS = {
  // The request's own schema counts the lines before it looks into them, which JSON Schema would show as any items.
  Order: z.object({ ...orderRequestSchema.shape, lines: z.array(orderLineSchema).min(1).max(MAX_LINES) }),
  Feedback: feedbackRequestSchema,
};

const REPLIES = {
  Catalog: catalogReplySchema,
  Highlights: z.object({
    door: z.object({ id: recordId, imageUrl: mediaUrl.optional() }).nullable(),
    news: z.array(newsItemSchema.pick({ id: true, title: true, date: true, coverUrl: true })),
    socialLinks: z.array(socialLinkSchema.pick({ id: true, network: true, url: true })),
  }) satisfies z.ZodType<Highlights>,
  OrderReceipt: orderReceiptSchema,
  DeviceOrders: trackingReplySchema,
  FeedbackReceipt: feedbackReceiptSchema,
  Error: errorReplySchema,
};

type SchemaName = keyof typeof REQUESTS | keyof typeof REPLIES;

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema: _, ...converted } = toJSONSchema(schema, {
    io,
    override({ jsonSchema: made }) {
      // Later releases add fields to replies, and a `format` says more clearly what its long pattern does.
      if (made.additionalProperties === false) delete made.additionalProperties;
      if (made.format) delete made.pattern;
    },
  });
  return converted;
}

const converted = (schemas: Record<string, z.ZodType>, io: 'input' | 'output') =>
  Object.fromEntries(Object.entries(schemas).map(([name, schema]) => [name, jsonSchema(schema, io)]));

const json = (name: SchemaName) => ({ 'application/json': { schema: { $ref: `#/components/schemas/${name}` } } });

const answer = (description: string, name: SchemaName = 'Error') => ({ description, content: json(name) });

function queryOf(schema: z.ZodObject) {
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, each]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema: each,
  }));
}

const INVALID = { 422: answer('Invalid. `fields` names each fault.') };

const submission = (summary: string, request: SchemaName, receipt: SchemaName) => ({
  summary,
  requestBody: { required: true, content: json(request) },
  responses: {
    200: answer('A repeat of what the server already holds.', receipt),
    201: answer('Stored.', receipt),
    400: answer('Malformed JSON.'),
    409: answer('The server holds other content under this id.'),
    413: answer('The body is too large.'),
    415: answer('The body is not JSON in UTF-8.'),
    ...INVALID,
    429: {
      ...answer('Too many writes from this address.'),
      headers: { 'Retry-After': { schema: { type: 'integer' } } },
    },
    507: answer('The disk is full. Nothing was stored.'),
  },
});

/** The public routes as an OpenAPI document. */
export const describeApi = () => ({
  openapi: '3.1.0',
  info: { title: 'Door Catalog', version, description: 'The routes that the app calls. See docs/http-api.md.' },
  paths: {
    '/catalog': {
      get: {
        summary: 'The catalog, or what has changed in it since a time',
        parameters: queryOf(catalogQuerySchema),
        responses: { 200: answer('Everything if `full` is true, and otherwise the changes.', 'Catalog'), ...INVALID },
      },
    },
    '/highlights': {
      get: { summary: 'What Home shows of the catalog', responses: { 200: answer('About a kilobyte.', 'Highlights') } },
    },
    '/orders': {
      get: {
        summary: 'The orders of one device, newest first',
        parameters: queryOf(ordersQuerySchema),
        responses: { 200: answer('Their statuses, with no contact details.', 'DeviceOrders'), ...INVALID },
      },
      post: submission('Place an order', 'Order', 'OrderReceipt'),
    },
    '/feedback': { post: submission('Send a message to staff', 'Feedback', 'FeedbackReceipt') },
    '/health': {
      get: {
        summary: 'Whether the server is ready',
        responses: { 200: { description: 'Ready.' }, 503: answer('Starting or stopping.') },
      },
    },
    '/media/{name}': {
      get: {
        summary: 'A picture or a document, which never changes',
        parameters: [{ name: 'name', in: 'path', required: true, schema: { type: 'string' } }],
        responses: { 200: { description: 'The file.' }, 404: answer('There is no such file.') },
      },
    },
  },
  components: { schemas: { ...converted(REQUESTS, 'input'), ...converted(REPLIES, 'output') } },
});
