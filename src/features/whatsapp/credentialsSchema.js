import { z } from 'zod';

const graphId = z
  .string()
  .trim()
  .min(1, 'common:errors.required')
  .regex(/^\d{0,32}$/, 'whatsapp:errors.id');

const secret = z
  .string()
  .trim()
  .min(1, 'common:errors.required')
  .regex(/^[!-~]{0,2048}$/, 'whatsapp:errors.secret');

export const credentialsSchema = z.object({
  phoneNumberId: graphId,
  businessAccountId: graphId,
  accessToken: secret,
  appSecret: secret,
});
