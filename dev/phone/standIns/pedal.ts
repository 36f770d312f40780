import { PEDAL_KEYS } from '@downstage/core/pedal';
import type { Pedal } from '../../../apps/mobile/src/device/types';

let listening: AbortController | undefined;

/** The keyboard as a pedal. Like the native code, it takes only pedal keys, and leaves text fields theirs. */
export const pedal: Pedal = {
  listen(listener) {
    listening?.abort();
    const own = (listening = new AbortController());

    function take(event: KeyboardEvent) {
      const key = PEDAL_KEYS.find((name) => name === event.code);
      if (!key || document.activeElement?.matches(':read-write')) return;
      event.preventDefault();
      event.stopPropagation();
      // Otherwise the browser rings the last button tapped, as a phone would not.
      (event.target as HTMLElement).blur?.();
      if (event.type === 'keydown') listener({ key, repeat: event.repeat, atMs: event.timeStamp });
    }

    addEventListener('keydown', take, { capture: true, signal: own.signal });
    addEventListener('keyup', take, { capture: true, signal: own.signal });
    return () => own.abort();
  },
};
