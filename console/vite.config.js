import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  build: {
    chunkSizeWarningLimit: 1000,
    // Libraries mark modules "use client" for server rendering, which the console has none of.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
