import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { databaseConfigSchema, parseConfig } from '../config.js';
import { connectDatabase } from '../db/client.js';
import { users } from '../db/schema/index.js';
import { createLogger } from '../infrastructure/logger.js';
import { emailSchema } from '../modules/account/account.schemas.js';
import { grantPro } from '../modules/subscription/subscription.service.js';
import { runCommand, StartupError } from '../startup-error.js';

const USAGE =
  'Usage: npm run grant-pro -- <email> <ISO date, such as 2030-01-31 or 2030-01-31T12:00:00Z>';

const argumentsSchema = z.tuple([
  emailSchema,
  z.union([z.iso.date(), z.iso.datetime({ offset: true })]).transform((value) => new Date(value)),
]);

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new StartupError(USAGE);
  const [email, expiresAt] = parsedArguments.data;

  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const db = await connectDatabase(DATABASE_URL, createLogger('warn'));
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw new StartupError(`No account has the email ${email}.`);

  const { proExpiresAt } = await grantPro(db, user.id, expiresAt);
  await db.$client.end();
  console.log(`Pro expiry of ${email}: ${proExpiresAt?.toISOString()}`);
});
