import {
  designSchema,
  doorChoiceSchema,
  FEEDBACK_TOPICS,
  measurementsSchema,
  orderDraftSchema,
  z,
} from '@doors/domain';
import { orElse, readableList, STORED_PARTS, storedItem, storedLine, storedOrder } from './shopper-salvage';

const queuedMessageSchema = z.object({ id: z.string(), text: z.string(), body: z.string(), refused: z.boolean() });
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

/** `item` is the door as it was saved, to show when its model is gone. */
const savedDesignSchema = designSchema.extend({ item: storedItem });
export type SavedDesign = z.infer<typeof savedDesignSchema>;

const messageDraftSchema = z.object({
  topic: z.enum(FEEDBACK_TOPICS),
  message: z.string(),
  systemId: z.string().optional(),
  orderNumber: z.string().optional(),
});

const setting = <Schema extends z.ZodType>(schema: Schema) => orElse('settings', schema.nullable().default(null), null);

/** The domain's `OrderBook` describes the fields that orders use. */
export const shopperSchema = z.object({
  version: z.number(),
  deviceId: orElse('orders', z.string().nullable(), null),
  orders: readableList('orders', storedOrder),
  messages: readableList('messages', queuedMessageSchema),
  designs: readableList('designs', savedDesignSchema),
  basket: readableList('basket', storedLine),
  lockedTo: setting(z.string()),
  correcting: setting(z.string()),
  draft: orElse('settings', orderDraftSchema, {}),
  /** A message that was begun and not sent. */
  messageDraft: setting(messageDraftSchema),
  theme: setting(z.enum(['light', 'dark'])),
  opening: orElse('settings', measurementsSchema, measurementsSchema.parse({})),
  /** The room in which `opening` was measured. */
  openingRoom: orElse('settings', z.string().default(''), ''),
  /** The door that was picked to show in the door systems. */
  pickedDoor: setting(z.object({ name: z.string(), choice: doorChoiceSchema })),
  lastDoor: setting(doorChoiceSchema),
  /** Where something was found damaged, until the shopper dismisses the notice. */
  damaged: z.array(z.enum(STORED_PARTS)).catch([]),
});

/** Everything that the shopper has on this device. It is stored as one text, so any change is one write. */
export type Shopper = z.output<typeof shopperSchema>;
