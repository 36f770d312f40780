import { ClientContext } from '@downstage/client';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';

Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

/** Runs one of the client's hooks as a screen would. `current` is what it gave last. */
export function mountHook(client, useHook) {
  let tree;
  const hook = { unmount: () => act(() => tree.unmount()) };
  function Screen() {
    hook.current = useHook();
  }
  act(() => void (tree = create(createElement(ClientContext, { value: client }, createElement(Screen)))));
  return hook;
}

export function readHook(client, useHook) {
  const hook = mountHook(client, useHook);
  hook.unmount();
  return hook.current;
}
