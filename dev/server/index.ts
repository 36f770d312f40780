export { startMemoryApi, startPostgresApi, startScratchApi, type RunningApi } from './startApi';
export { ensureTestLogin, TEST_LOGIN } from './testLogin';
