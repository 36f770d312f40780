export const songPath = (songId: string) => `/songs/${songId}`;
export const songEditorPath = (songId: string) => `${songPath(songId)}/edit`;
export const setlistPath = (setlistId: string) => `/setlists/${setlistId}`;
export const floorSheetPath = (setlistId: string) => `${setlistPath(setlistId)}/floor-sheet`;
export const songbookPath = (setlistId: string) => `${setlistPath(setlistId)}/songbook`;
