// A fingerprint tells a retry from other content under the same id. It is stored for good, so it is taken from the body
// as sent and shares nothing with the domain's schemas, whose rules and defaults change between releases.
//
// Never edit how an existing field is read, nor the order of the fields. Give a new field to `unlessDefault`: a body
// from before the field existed then keeps its fingerprint.
import { hash } from 'node:crypto';

type Fields = Record<string, unknown>;

const fieldsOf = (value: unknown): Fields => (typeof value === 'object' && value !== null ? (value as Fields) : {});
const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

const trimmed = (value: unknown) => (typeof value === 'string' ? value.trim() : value);
const lowered = (value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value);

/** JSON leaves out a field that is undefined. */
const unlessDefault = (value: unknown, byDefault: unknown = null) => (value === byDefault ? undefined : value);

function phoneOf(value: unknown) {
  if (typeof value !== 'string') return value;
  const compact = value.replace(/[\s().\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  return /^(?:\+7|[78])?\d{10}$/.test(compact) ? `+7${compact.slice(-10)}` : value.trim();
}

const doorOf = (door: Fields): Fields => {
  const opening = fieldsOf(door.opening);
  const fittingIds = listOf(door.fittingIds);
  return {
    modelId: door.modelId,
    colorId: door.colorId,
    casingId: door.casingId,
    decorId: door.decorId ?? null,
    glassId: door.glassId ?? null,
    widthMm: door.widthMm,
    heightMm: door.heightMm,
    isCustomSize: door.isCustomSize ?? false,
    room: unlessDefault(trimmed(door.room), ''),
    openingWidthMm: unlessDefault(opening.widthMm),
    openingHeightMm: unlessDefault(opening.heightMm),
    wallMm: unlessDefault(opening.wallMm),
    hinges: unlessDefault(door.hinges),
    swing: unlessDefault(door.swing),
    leaves: unlessDefault(door.leaves, 1),
    fittingIds: fittingIds.length > 0 ? fittingIds : undefined,
  };
};

function designOf(design: Fields) {
  const { id, name, unitPrice, createdAt, updatedAt } = design;
  return Object.assign(doorOf(design), { id, name, unitPrice, createdAt, updatedAt });
}

const lineOf = (line: Fields) => ({
  id: line.id,
  type: line.type,
  designSnapshot: line.designSnapshot ? designOf(fieldsOf(line.designSnapshot)) : null,
  productId: line.productId ?? null,
  quantity: line.quantity,
  unitPrice: line.unitPrice,
});

/** The app's language is not content: it may change between two attempts. */
const orderOf = (order: Fields) => ({
  customerName: trimmed(order.customerName),
  phone: phoneOf(order.phone),
  email: trimmed(order.email) || null,
  city: order.city,
  fulfilment: order.fulfilment,
  address: trimmed(order.address) || null,
  comment: trimmed(order.comment) ?? '',
  id: lowered(order.id),
  deviceId: lowered(order.deviceId),
  lines: listOf(order.lines).map((line) => lineOf(fieldsOf(line))),
  total: order.total,
  createdAt: order.createdAt,
  storeId: unlessDefault(order.storeId),
  cityName: unlessDefault(trimmed(order.cityName) || null),
});

/** The figures that the app works out from these are not content of their own. */
function attachmentOf(attachment: Fields) {
  const measured = fieldsOf(attachment.measurements);
  const door = fieldsOf(attachment.door);
  return {
    systemId: attachment.systemId ?? null,
    systemName: trimmed(attachment.systemName) ?? null,
    measurements: {
      widthMm: measured.widthMm ?? null,
      heightMm: measured.heightMm ?? null,
      wallThicknessMm: measured.wallThicknessMm ?? null,
      freeWallMm: measured.freeWallMm ?? null,
    },
    door: attachment.door ? { name: trimmed(door.name), choice: doorOf(fieldsOf(door.choice)) } : null,
    room: unlessDefault(trimmed(attachment.room), ''),
  };
}

const feedbackOf = (feedback: Fields) => ({
  topic: feedback.topic,
  name: trimmed(feedback.name),
  contact: phoneOf(feedback.contact),
  message: trimmed(feedback.message),
  id: lowered(feedback.id),
  createdAt: feedback.createdAt,
  attachment: feedback.attachment ? attachmentOf(fieldsOf(feedback.attachment)) : null,
  orderNumber: unlessDefault(feedback.orderNumber),
});

const digest = (content: object) => hash('sha256', JSON.stringify(content), 'base64url');

export const orderFingerprint = (body: unknown) => digest(orderOf(fieldsOf(body)));

export const feedbackFingerprint = (body: unknown) => digest(feedbackOf(fieldsOf(body)));
