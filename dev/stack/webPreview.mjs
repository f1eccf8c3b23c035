import path from 'node:path';

import express from 'express';

import { runCommand } from './processes.mjs';

/** Exports the dev entry point as an optimized browser build. */
export function exportWebPreview(config) {
  const outputDirectory = path.join(config.stateDirectory, 'web');
  runCommand(config, 'npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
}

export function serveWebPreview(config) {
  const root = path.join(config.stateDirectory, 'web');
  return express()
    .use(express.static(root, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root }))
    .listen(config.ports.app, config.bindAddress);
}
