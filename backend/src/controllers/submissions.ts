import { feedbackRequestSchema, orderRequestSchema, uuid, z } from '@doors/domain';
import type { RequestHandler, Response } from 'express';
import { parseOrRefuse } from '../refusal';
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
    acknowledge(res, await orders.place(parseOrRefuse(orderRequestSchema, req.body)));

export const takeFeedback =
  (feedback: FeedbackService): RequestHandler =>
  async (req, res) =>
    acknowledge(res, await feedback.receive(parseOrRefuse(feedbackRequestSchema, req.body)));

export const listDeviceOrders =
  (orders: OrderService): RequestHandler =>
  (req, res) => {
    res.json({ orders: orders.ofDevice(parseOrRefuse(ordersQuerySchema, req.query).deviceId) });
  };
