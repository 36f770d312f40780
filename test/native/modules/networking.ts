import { DeviceEventEmitter, Platform } from 'react-native';
import { eventEmitter } from './smallModules';

/** What React Native's XMLHttpRequest has handed to the native side, oldest first. */
export const sentRequests = [];

function record(id: number, request: object) {
  const emit = (event: string, ...values: unknown[]) => DeviceEventEmitter.emit(event, [id, ...values]);
  sentRequests.push({
    ...request,
    id,
    reportSent: (bytes: number, total: number) => emit('didSendNetworkData', bytes, total),
    fail: (message: string, timedOut = false) => emit('didCompleteNetworkResponse', message, timedOut),
    answer(status: number, body: string) {
      emit('didReceiveNetworkResponse', status, {}, null);
      emit('didReceiveNetworkData', body);
      emit('didCompleteNetworkResponse', null, false);
    },
  });
}

export const networking = {
  ...eventEmitter,
  sendRequest: Platform.select({
    android: (method, url, id, headers, data) =>
      record(id, { method, url, headers: Object.fromEntries(headers), data }),
    ios: (request, onStarted) => {
      record(sentRequests.length + 1, request);
      onStarted(sentRequests.length);
    },
  }),
  abortRequest: jest.fn(),
};
