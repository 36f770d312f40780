import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { runProgram } from './runProgram';
import { createServer } from './server';
import { blame, readSettings } from './settings';

const SHUTDOWN_GRACE_MS = 20_000;
const websiteDir = fileURLToPath(new URL('../../web/dist', import.meta.url));

await runProgram(async () => {
  const settings = readSettings(process.env);
  const server = await createServer(settings, { ...settings.app, websiteDir });

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'stopping after an error');
    else server.log.info({ signal }, 'stopping');
    await server.close();
  });

  await server.listen(settings.listen).catch(blame('Cannot listen at HOST and PORT'));
  server.log.info(`Files are kept in ${settings.mediaDir}`);
});
