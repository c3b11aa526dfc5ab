import { array, boolean, date, number, object, string } from 'yup';

import { MAX_SCORE } from '@/lib/detection/verdict';

export const threatResponseSchema = object({
  match: boolean().required(),
  threatTypes: array(string().required()).required(),
})
  .required()
  .strict();

export const analysisResponseSchema = object({
  score: number().integer().min(0).max(MAX_SCORE).required(),
  reasons: array(string().defined()).required(),
})
  .required()
  .strict();

export const deletionResponseSchema = object({
  status: string().oneOf(['done']).required(),
})
  .required()
  .strict();

export const limitResponseSchema = object({
  limit: number().required(),
  resetAt: date().required(),
});
