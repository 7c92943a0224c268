import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/back-office/',
  plugins: [react()],
  // Also for the app's tokens, whose own tsconfig.json needs the app's packages installed.
  tsconfig: 'tsconfig.json',
  // One bundle, so that no screen needs a download after the connection drops.
  build: { chunkSizeWarningLimit: 2000, reportCompressedSize: false },
});
