import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig(() => ({
  plugins: [react()],
  // The server replaces this in every page that it sends.
  html: { cspNonce: 'CSP_NONCE' },
  build: {
    // React changes less often than our code, so browsers keep it cached across releases.
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react/ }] } },
    },
  },
  server: { proxy: { '^/(auth|sync|files)\\b': process.env.VITE_API_URL ?? 'http://localhost:3000' } },
}));
