export * from './forms';
export { addSongs, editSongItem, removeRow } from './orderActions';
export { copySetlist, saveSongLengths } from './setlistActions';
export * from './useAddToSetlist';
export * from './useFit';
export type { SheetForm } from './useSheetForm';
export * from './useSongPicker';
export * from './views';
export * from './useItemKey';
