const addresses = import.meta.glob<string>('./dropbox/**', {
  query: '?url&no-inline',
  import: 'default',
  eager: true,
});

export const DROPBOX_PATHS = Object.keys(addresses).map((path) => path.replace('./dropbox', ''));

/** Where a browser finds a file of the sample Dropbox folder. */
export const linkTo = (path: string) => ({
  name: path.slice(path.lastIndexOf('/') + 1),
  url: addresses[`./dropbox${path}`] ?? '',
});
