import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

/** Helmet's default policy upgrades every request to https, which would break http://localhost. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      // pdf.js decodes scanned pages with WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF],
      styleSrc: [SELF],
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
