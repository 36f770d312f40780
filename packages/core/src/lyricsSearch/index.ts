export * from './searchUrl';
