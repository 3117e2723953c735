import { areaSchema, MAX_PANES, paneSchema, pointSchema, type Area, type Point } from '../catalog/door-records';
import { mediaUrl } from '../fields';
import { z } from '../validation';

/** `leaf` is in fractions of the photo, and the rest in fractions of that leaf, as the photo shows it. */
const photoMarksSchema = z.object({
  leaf: areaSchema,
  handleAt: pointSchema.nullable(),
  panes: z.array(paneSchema).max(MAX_PANES),
});
export type PhotoMarks = z.infer<typeof photoMarksSchema>;

export const reliefRequestSchema = photoMarksSchema.partial().extend({ imageUrl: mediaUrl });
export type ReliefRequest = z.infer<typeof reliefRequestSchema>;

/** `handleAt` and `panes` are as a model stores them: after mirroring. */
export interface ReliefReply extends PhotoMarks {
  reliefUrl: string;
  mirrored: boolean;
  grain: number;
}

/** Above this score, some of the photo's grain may show on pale finishes. */
export const GRAINY_FROM = 0.01;

/** 60 mm from the edge and 950 mm above the floor. */
export const USUAL_HANDLE_AT: Point = { x: 0.075, y: 0.525 };

const fromRight = (x: number) => Math.max(0, Math.round((1 - x) * 10_000) / 10_000);

export const mirrorPoint = ({ x, y }: Point): Point => ({ x: fromRight(x), y });

export const mirrorArea = <Shape extends Area>(area: Shape): Shape => ({ ...area, x: fromRight(area.x + area.width) });
