import { z } from 'zod';
import { createTextSchema } from '../../http/common.schemas.js';

export const subscriptionInputSchema = z
  .object({ receipt: createTextSchema(65_536).min(1) })
  .meta({ id: 'SubscriptionInput' });
