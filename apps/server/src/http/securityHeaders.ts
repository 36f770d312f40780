import { randomBytes } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

const styleNonces = new WeakMap<ServerResponse, string>();

/** New for each answer. The website's drag-and-drop library needs it for the <style> that it adds. */
export function styleNonceOf(response: ServerResponse): string {
  const nonce = styleNonces.get(response) ?? randomBytes(16).toString('hex');
  styleNonces.set(response, nonce);
  return nonce;
}

/** Helmet's default policy upgrades every request to https, which would break http://localhost. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      // pdf.js decodes scanned pages with WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF],
      styleSrc: [SELF, (_request, response) => `'nonce-${styleNonceOf(response)}'`],
      fontSrc: [SELF],
      manifestSrc: [SELF],
      imgSrc: [SELF, 'blob:', 'data:'],
      mediaSrc: ['blob:'],
      connectSrc: [SELF, 'blob:'],
      formAction: [SELF],
      baseUri: [NONE],
      frameAncestors: [NONE],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
};
