import { useStore } from 'zustand';
import { useClient } from '../context';

export type { Notice } from './createNotices';
export { messageOf } from './messageOf';

export const useShownNotices = () => useStore(useClient().notices.store, ({ shown }) => shown);

export const useOpenQuestion = () => useStore(useClient().questions.store, ({ open }) => open);
