import { createWriteStream, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

const MEDIA_NOT_FOUND = { code: 'media_not_found', message: 'The file has expired' };

export function addMediaRoutes({ api, control, config }) {
  const directory = path.join(config.stateDirectory, 'gateway-media');
  const descriptors = new Map();
  mkdirSync(directory, { recursive: true });

  function sendFile({ params }, response) {
    const descriptor = descriptors.get(params.id);
    if (!descriptor) return response.status(404).json(MEDIA_NOT_FOUND);
    return response.attachment(descriptor.fileName).sendFile(descriptor.id, { root: directory });
  }

  // The body is the file. The response is the `media` of a message.received webhook.
  control.post('/media', async (request, response) => {
    const id = crypto.randomUUID();
    const filePath = path.join(directory, id);
    await pipeline(request, createWriteStream(filePath));
    const { mimeType, fileName } = request.query;
    descriptors.set(id, { id, mimeType, fileName, sizeBytes: statSync(filePath).size });
    response.json(descriptors.get(id));
  });

  control.get('/media/:id', sendFile);
  api.get('/media/:id', sendFile);
}
