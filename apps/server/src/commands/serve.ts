import { createSenders } from '../adapters/senders';
import { limitTextsPerDay } from '../adapters/text-limit';
import { openDatabase } from '../db/open';
import { buildServer } from '../server';
import { migrationsDir, webRootOf } from './assets';
import { listenUntilStopped, urlOf } from './listen';
import { createLog } from './log';
import { secretFor } from './secret';
import { locationOf, readServeSettings } from './settings';

export async function serve(): Promise<void> {
  const settings = readServeSettings(process.env);
  const { HOST: host, PORT: port, STAFF: staff, TRUST_PROXY: proxies } = settings;
  const log = createLog(settings.LOG_LEVEL);
  const { email, phone } = createSenders({
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
  });

  const database = await openDatabase(locationOf(settings), { migrationsDir, log });
  try {
    const server = await buildServer({
      database,
      clock: () => new Date(),
      secret: await secretFor(database.db, settings),
      staff,
      senders: {
        email,
        phone: phone && limitTextsPerDay(phone, { count: settings.TEXTS_PER_DAY, database, log }),
      },
      operator: {
        supportEmail: settings.SUPPORT_EMAIL,
        publicUrl: settings.PUBLIC_URL,
        oldestApp: settings.OLDEST_APP,
      },
      log,
      trustProxy: proxies.length > 0 ? proxies : undefined,
      webRoot: webRootOf('web'),
    });
    const url = urlOf(host, await listenUntilStopped(server, { host, port, database, log }));
    if (staff.length === 0) log.warn('STAFF is not set, so nobody can review applicants');
    // At every level, since with PORT=0 nothing else tells the address.
    log.child({}, { level: 'info' }).info({ url }, `Airline Crew Meetup is running at ${url}`);
  } catch (error) {
    await database.close();
    throw error;
  }
}
