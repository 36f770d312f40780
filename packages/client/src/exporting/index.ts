export { useLibraryExport } from './useLibraryExport';
