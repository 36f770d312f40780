import { useStore } from 'zustand';
import { useClient } from '../context';

export { messageOf, type Notice } from './createNotices';

export const useShownNotices = () => useStore(useClient().notices.store, ({ shown }) => shown);

export const useOpenQuestion = () => useStore(useClient().questions.store, ({ open }) => open);
