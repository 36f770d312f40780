export * from './saveSong';
export * from './useSongEditor';
export * from './useSongSearch';
