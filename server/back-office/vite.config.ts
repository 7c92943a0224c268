import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/back-office/',
  plugins: [react()],
  // One bundle, so that no screen needs a download after the connection drops.
  build: { chunkSizeWarningLimit: 2000, reportCompressedSize: false },
});
