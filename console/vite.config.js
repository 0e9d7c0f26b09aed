import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The console calls /api on its own origin. In production the reverse proxy forwards that path.
const proxy = {
  '/api': {
    target: process.env.API_URL ?? 'http://127.0.0.1:8000',
    rewrite: (path) => path.replace(/^\/api/, ''),
  },
};

export default defineConfig({
  plugins: [react()],
  server: { proxy },
  build: { chunkSizeWarningLimit: 2000 },
});
