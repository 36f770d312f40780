export { startMemoryApi, startPostgresApi, startScratchApi } from './startApi';
export { ensureTestLogin, TEST_LOGIN } from './testLogin';
