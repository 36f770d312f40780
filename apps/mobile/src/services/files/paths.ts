const FILE_SCHEME = 'file://';

export const uriOfPath = (path: string) => FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** The file library takes Android's `content:` addresses as they are, but decodes no `file:` address. */
export const pathOfUri = (uri: string) =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
