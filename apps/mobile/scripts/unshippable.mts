import path from 'node:path';

const UNSHIPPABLE = /^(dev|test|bench)\/|(^|\/)node_modules\/react-native-web\/|\.test\.tsx?$/;

/** Those of a bundle's source files that must not reach a phone, relative to the workspace. */
export const findUnshippable = (workspace: string, sources: string[]) =>
  sources
    .map((source) => path.relative(workspace, source).replaceAll(path.sep, '/'))
    .filter((source) => UNSHIPPABLE.test(source));
