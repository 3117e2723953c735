import { defineConfig } from 'vite';

const server = 'http://127.0.0.1:3000';

export default defineConfig({
  base: '/admin/',
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 2000 },
  // The Host header is kept, because the API refuses a write whose origin is another host.
  server: { proxy: { '/admin/api': { target: server }, '/media': { target: server } } },
});
