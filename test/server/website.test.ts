import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startMemoryApi } from '../../dev/server';
import { aSong, caller } from './support/api';
import { serverForTests } from './support/backends';

const INDEX = '<!doctype html><meta nonce="CSP_NONCE"><link nonce="CSP_NONCE">';
const SCRIPT = 'console.log("one, two");\n'.repeat(500);

const websiteDir = mkdtempSync(join(tmpdir(), 'downstage-site-'));
mkdirSync(join(websiteDir, 'assets'));
writeFileSync(join(websiteDir, 'index.html'), INDEX);
writeFileSync(join(websiteDir, 'icon.svg'), '<svg/>');
writeFileSync(join(websiteDir, 'assets/worker-a1b2c3.mjs'), SCRIPT);
afterAll(() => rmSync(websiteDir, { recursive: true }));

const server = serverForTests(startMemoryApi, { websiteDir });
const get = (path, headers) => server.stranger.send('GET', path, { headers });
const visit = (path) => get(path, { accept: 'text/html,*/*;q=0.8' });

const nonceIn = (headers) => /style-src 'self' 'nonce-(\w+)'/.exec(headers['content-security-policy'])[1];

test.each(['/', '/index.html', '/songs', '/songs/1b9d/edit?q=a.b', '/setlists/', '/sign-in'])(
  'the page %s is the site, with a new style nonce at each visit',
  async (path) => {
    const { status, headers, body } = await visit(path);
    expect([status, headers['cache-control'], headers.etag]).toEqual([200, 'no-store', undefined]);
    expect(body.toString()).toBe(INDEX.replaceAll('CSP_NONCE', nonceIn(headers)));
    expect(nonceIn((await visit(path)).headers)).not.toBe(nonceIn(headers));
  },
);

test.each(['br', 'gzip'])('a file named by its hash is cached for good and sent as %s', async (encoding) => {
  const { headers, body } = await get('/assets/worker-a1b2c3.mjs', { 'accept-encoding': encoding });
  expect(headers).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': encoding,
    'content-type': expect.stringContaining('javascript'),
  });
  expect(body.toString()).toBe(SCRIPT);
  expect((await get('/icon.svg')).headers['cache-control']).toBe('no-cache');
});

test('what is not a page gets 404, uncached, and not the site', async () => {
  const answers = [
    await visit('/assets/old-000000.js'),
    await visit('/auth/unknown'),
    await get('/missing.png', { accept: 'image/*' }),
    await server.stranger.send('POST', '/songs', { headers: { accept: 'text/html' } }),
  ];
  const notFound = {
    status: 404,
    headers: { 'cache-control': 'no-store' },
    body: { message: 'There is nothing at this address.' },
  };
  for (const answer of answers) expect(answer).toMatchObject(notFound);
});

test('a site that was never built says so', async () => {
  const { url, close } = await startMemoryApi({ websiteDir: join(websiteDir, 'absent'), log: undefined });
  onTestFinished(close);
  expect(await caller(url).send('GET', '/')).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('npm run build') },
  });
});

test('the policy allows nothing inline or from elsewhere, and works on plain http', async () => {
  const policy = (await visit('/songs')).headers['content-security-policy'];
  expect(policy.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "worker-src 'self'",
      'media-src blob:',
      "frame-ancestors 'none'",
    ]),
  );
  expect(policy).not.toMatch(/'unsafe-|https?:|\*|upgrade-insecure-requests/);
});

test('the API’s answers are compressed and never cached', async () => {
  const me = await server.newAccount();
  await me.push({ songs: [aSong({ lyrics: 'la '.repeat(2000) })] });
  const { headers } = await me.send('GET', '/sync', { headers: { 'accept-encoding': 'gzip' } });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});

test('only the listed origins may call the API, and they can read its refusals', async () => {
  const allowedFor = async (origin) =>
    (await get('/sync', { origin })).headers['access-control-allow-origin'];
  expect(await allowedFor('http://localhost:5174')).toBe('http://localhost:5174');
  expect(await allowedFor('https://elsewhere.example')).toBeUndefined();
});

test('the OpenAPI document lists every route, with the rules of its schemas', async () => {
  const { paths } = (await get('/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path}`),
  );
  expect(routes.sort()).toEqual([
    'delete /auth/account',
    'get /files/{key}',
    'get /health',
    'get /sync',
    'head /files/{key}',
    'post /auth/login',
    'post /auth/logout',
    'post /auth/password',
    'post /auth/signup',
    'post /files',
    'post /sync',
  ]);
  const { songs } = paths['/sync'].post.requestBody.content['application/json'].schema.properties;
  expect(songs.items.properties.title).toMatchObject({ maxLength: 200 });
});
