export * from './forms';
export { addSongs, editSongItem, removeRow } from './orderActions';
export { copySetlist, deleteSetlist, restoreSetlist, saveSongLengths } from './setlistActions';
export * from './useAddToSetlist';
export * from './useFit';
export type { Form } from './useForm';
export * from './useSongPicker';
export * from './views';
