import type { ClientServices, FileStore, Network } from '@downstage/client';
import { switches } from '../switches';

const REFUSALS = {
  401: 'Please sign in again.',
  503: 'The server is not taking requests just now.',
};

export const network: Network = {
  watch(listener) {
    listener(!switches.getState().airplaneMode);
    return switches.subscribe(({ airplaneMode }, before) => {
      if (airplaneMode !== before.airplaneMode) listener(!airplaneMode);
    });
  },
};

/** Waits out the delay, then sends. Airplane mode fails the request, also when it is under way. */
export async function overTheAir<Answer>(
  send: (signal: AbortSignal) => Promise<Answer>,
  cancel?: AbortSignal | null,
) {
  const radio = new AbortController();
  const signal = AbortSignal.any(cancel ? [radio.signal, cancel] : [radio.signal]);
  const stopWatching = network.watch(
    (online) => online || radio.abort(new TypeError('Network request failed')),
  );
  try {
    const { delayMs } = switches.getState();
    if (delayMs > 0 && !signal.aborted) {
      await new Promise((resolve) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener('abort', resolve);
      });
    }
    signal.throwIfAborted();
    return await send(signal);
  } finally {
    stopWatching();
  }
}

function refusal() {
  const status = switches.getState().refusal;
  return status && { status, body: JSON.stringify({ message: REFUSALS[status] }) };
}

export const fetchOverTheAir: ClientServices['fetch'] = (url, request) =>
  overTheAir(async (signal) => {
    const refused = refusal();
    return refused ? new Response(refused.body, refused) : fetch(url, { ...request, signal });
  }, request.signal);

export const transfersOverTheAir = (files: FileStore): Pick<FileStore, 'upload' | 'download'> => ({
  upload: (transfer) =>
    overTheAir(async (signal) => refusal() ?? files.upload({ ...transfer, signal }), transfer.signal),
  download: (transfer) =>
    overTheAir(async (signal) => refusal() ?? files.download({ ...transfer, signal }), transfer.signal),
});
