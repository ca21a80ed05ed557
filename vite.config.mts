import react from '@vitejs/plugin-react';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-web writes its styles inline.
const POLICY =
  "default-src 'self'; img-src 'self' blob: data:; media-src 'self' blob:; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'";

const securityPolicy: Plugin = {
  name: 'security-policy',
  apply: 'build',
  transformIndexHtml: () => [
    { tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content: POLICY }, injectTo: 'head-prepend' },
  ],
};

/** The server sends these copies as they are, so it needs no compressor. */
const precompress: Plugin = {
  name: 'precompress',
  writeBundle({ dir = 'dist' }) {
    const assets = join(dir, 'assets');
    for (const name of readdirSync(assets).filter((file) => file.endsWith('.js'))) {
      const code = readFileSync(join(assets, name));
      if (code.length < 2000) continue;
      writeFileSync(join(assets, `${name}.gz`), gzipSync(code, { level: 9 }));
      writeFileSync(
        join(assets, `${name}.br`),
        brotliCompressSync(code, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
      );
    }
  },
};

const offline = VitePWA({
  injectRegister: false,
  workbox: { globPatterns: ['**/*.{html,js,wav,svg,png}'], clientsClaim: true, inlineWorkboxRuntime: true },
  manifest: {
    name: 'Family Fridge Display',
    short_name: 'Fridge Display',
    display: 'fullscreen',
    background_color: '#F4EFE6',
    theme_color: '#F4EFE6',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
});

export default defineConfig(({ mode }) => ({
  base: './',
  plugins: [react(), securityPolicy, precompress, offline],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  build: {
    target: ['safari14', 'chrome87'],
    reportCompressedSize: false,
    chunkSizeWarningLimit: 700,
  },
}));
