import { uuid, z } from '@doors/domain';
import type { RequestHandler, Response } from 'express';
import { parseOrThrow } from '../http-error';
import type { FeedbackService } from '../services/feedback';
import type { OrderService } from '../services/orders';
import type { Accepted } from '../services/repeats';

export const ordersQuerySchema = z.object({ deviceId: uuid });

function acknowledge(res: Response, { receipt, isNew }: Accepted<object>): void {
  res.status(isNew ? 201 : 200).json(receipt);
}

export const takeOrder =
  (orders: OrderService): RequestHandler =>
  async (req, res) =>
    acknowledge(res, await orders.place(req.body));

export const takeFeedback =
  (feedback: FeedbackService): RequestHandler =>
  async (req, res) =>
    acknowledge(res, await feedback.receive(req.body));

export const listDeviceOrders =
  (orders: OrderService): RequestHandler =>
  (req, res) => {
    res.json({ orders: orders.ofDevice(parseOrThrow(ordersQuerySchema, req.query).deviceId) });
  };
