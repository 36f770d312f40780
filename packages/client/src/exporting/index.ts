export { exportLibrary } from './exportLibrary';
