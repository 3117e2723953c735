import { defineConfig } from 'vite';

const server = 'http://127.0.0.1:3000';

export default defineConfig({
  base: '/admin/',
  build: {
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    emptyOutDir: true,
    // "use client" in the libraries means nothing without server rendering.
    rolldownOptions: { onLog: (level, log, next) => log.code !== 'MODULE_LEVEL_DIRECTIVE' && next(level, log) },
  },
  // The Host header is kept, because the API refuses a write whose origin is another host.
  server: { proxy: { '/admin/api': { target: server }, '/media': { target: server } } },
});
