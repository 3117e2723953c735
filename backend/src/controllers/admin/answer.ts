import type { RequestHandler } from 'express';

export interface StaffCall {
  /** The path's `:id`, where it has one. */
  id: string;
  query: unknown;
  body: unknown;
  file: Buffer | undefined;
}

/** Answers with whatever `work` gives, as JSON. */
export const answerWith =
  (work: (call: StaffCall) => unknown, status = 200): RequestHandler =>
  async (req, res) => {
    const reply = await work({ id: String(req.params.id), query: req.query, body: req.body, file: req.file?.buffer });
    res.status(status).json(reply);
  };
