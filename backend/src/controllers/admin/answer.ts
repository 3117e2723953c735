import type { Request, RequestHandler } from 'express';

export interface StaffCall {
  /** The path's `:id`, where it has one. */
  id: string;
  query: unknown;
  body: unknown;
  file: Buffer | undefined;
}

const callOf = (req: Request): StaffCall => ({
  id: String(req.params.id),
  query: req.query,
  body: req.body,
  file: req.file?.buffer,
});

/** Answers with whatever `work` gives, as JSON. */
export const answerWith =
  (work: (call: StaffCall) => unknown, status = 200): RequestHandler =>
  async (req, res) => {
    res.status(status).json(await work(callOf(req)));
  };

/** Answers with a file to save. Its type follows from its name. */
export const downloadWith =
  (work: (call: StaffCall) => Promise<{ fileName: string; bytes: Uint8Array }>): RequestHandler =>
  async (req, res) => {
    const { fileName, bytes } = await work(callOf(req));
    res.attachment(fileName).send(Buffer.from(bytes));
  };
