import { randomBytes, randomUUID } from 'node:crypto';
import { Agent, request as httpRequest } from 'node:http';

export const PASSWORD = 'three chords';
export const newEmail = () => `${randomUUID()}@example.com`;

/** A time on one morning in the past, so that a story can say which edit came first. */
export const at = (minute) => new Date(Date.UTC(2024, 4, 1, 9, minute)).toISOString();

const record = (fields) => ({ id: randomUUID(), updatedAt: at(0), ...fields });
export const aSong = (fields) => record({ title: 'River Road', ...fields });
export const aSetlist = (fields) => record({ name: 'Friday Gig', ...fields });
export const anAttachment = (fields) =>
  record({ songId: randomUUID(), kind: 'pdf', fileName: 'chart.pdf', sizeBytes: 2000, ...fields });

export const itemsOf = (setlist, songs) =>
  songs.map((song, position) => ({
    id: randomUUID(),
    setlistId: setlist.id,
    position,
    type: 'song',
    songId: song.id,
  }));

const fileOf = (head, size) => Buffer.concat([Buffer.from(head), randomBytes(size - head.length)]);
export const aPdf = (size = 2000) => fileOf('%PDF-1.7\n', size);
export const anMp3 = (size = 2000) => fileOf('ID3\x04\0\0', size);

/** Plain HTTP calls, as a script would make them. An answer's body is parsed JSON, or else its bytes. */
export function caller(url, token, extraHeaders) {
  const authorization = token && { authorization: `Bearer ${token}` };

  async function send(method, path, { headers, ...init } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: { ...authorization, ...extraHeaders, ...headers },
      ...init,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }
  const json = (method, path, body) =>
    send(method, path, { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
  const pull = async (since) =>
    (await send('GET', since ? `/sync?since=${encodeURIComponent(since)}` : '/sync')).body;

  return {
    send,
    json,
    pull,
    signUp: (email, password = PASSWORD) => json('POST', '/auth/signup', { email, password }),
    signIn: (email, password = PASSWORD) => json('POST', '/auth/login', { email, password }),
    isSignedIn: async () => (await send('GET', '/sync')).status !== 401,
    push: (body) => json('POST', '/sync', body),
    download: (key, headers) => send('GET', `/files/${key}`, { headers }),
    has: async (key) => (await send('HEAD', `/files/${key}`)).status !== 404,

    async pullPages(since) {
      const pages = [await pull(since)];
      while (pages.at(-1).more) pages.push(await pull(pages.at(-1).cursor));
      return pages;
    },

    upload(bytes, { field = 'file', name = 'file.bin', type } = {}) {
      const body = new FormData();
      body.set(field, new Blob([bytes], { type }), name);
      return send('POST', '/files', { body });
    },

    /** An upload of unknown length that the test feeds, finishes or breaks. */
    startUpload(headers) {
      const request = httpRequest(`${url}/files`, {
        method: 'POST',
        // Like a browser's, this connection stays open until the server ends it.
        agent: new Agent({ keepAlive: true }),
        headers: { ...authorization, 'content-type': 'multipart/form-data; boundary=edge', ...headers },
      });
      const status = new Promise((resolve) => {
        request.on('response', (response) => resolve(response.resume().statusCode));
        request.on('error', () => resolve('no answer'));
      });
      request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="file.bin"\r\n\r\n');
      return { request, status, finish: () => request.end('\r\n--edge--\r\n') };
    },
  };
}

export async function newAccount(url) {
  const email = newEmail();
  const { token, user } = (await caller(url).signUp(email)).body;
  return { email, token, user, ...caller(url, token) };
}
