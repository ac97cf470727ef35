import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { messageOf } from '@/lib/problems';
import { buildWeb } from './build';
import { madeUpRegion, regionIn } from './region';
import { startDemo } from './server';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8457' },
      data: { type: 'string' },
      'no-open': { type: 'boolean' },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65_535) {
    throw new Error(`--port takes a number up to 65535, not "${values.port}".`);
  }
  const region = values.data
    ? regionIn(resolve(process.env.INIT_CWD ?? '.', values.data))
    : madeUpRegion();
  buildWeb();
  const { url } = await startDemo(region, Number(values.port));
  console.log(`${region.label} is ready at ${url}`);
  if (values['no-open']) return;
  const { default: open } = await import('open');
  // With no browser to open, the address above is enough.
  (await open(url)).on('error', () => undefined);
}

main().catch((error: unknown) => {
  const message = messageOf(error);
  console.error(
    message.includes('EADDRINUSE') ? 'That port is in use. Choose another with --port N.' : message,
  );
  process.exitCode = 1;
});
