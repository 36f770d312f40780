export * from './clock';
export * from './labels';
export * from './moves';
export * from './pages';
export * from './pdfZoom';
export * from './scrolling';
export { formatSpeed, formatZoom, stepScrollSpeed, stepZoom } from './steps';
export * from './touches';
