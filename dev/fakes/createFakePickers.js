import { randomUUID } from 'node:crypto';

import { PermissionDeniedError } from '../../src/services/files/PermissionDeniedError';

/** Pickers that return what a test queued with `queuePick`, and cancel when nothing is queued. */
export function createFakePickers(files) {
  const queuedPicks = [];
  const permissions = {
    photo: { state: 'granted', promptAnswer: 'granted' },
    camera: { state: 'granted', promptAnswer: 'granted' },
  };

  async function createPickedFile({ content = 'content', ...fields }) {
    const path = `temporary/${randomUUID()}`;
    await files.writeContent(path, content);
    return { uri: files.getUri(path), sizeBytes: Buffer.byteLength(content), ...fields };
  }

  function takeNextPick() {
    return Promise.all((queuedPicks.shift() ?? []).map(createPickedFile));
  }

  async function requestPermission(name) {
    const permission = permissions[name];
    if (permission.state === 'undetermined') permission.state = permission.promptAnswer;
    return permission.state;
  }

  return {
    pickDocuments: jest.fn(takeNextPick),
    pickMedia: jest.fn(takeNextPick),
    takePhoto: jest.fn(async () => {
      if ((await requestPermission('camera')) !== 'granted') {
        throw new PermissionDeniedError('camera');
      }
      return takeNextPick();
    }),
    getPhotoPermission: async () => permissions.photo.state,
    requestPhotoPermission: jest.fn(() => requestPermission('photo')),
    getCameraPermission: async () => permissions.camera.state,
    requestCameraPermission: jest.fn(() => requestPermission('camera')),

    /**
     * For tests: sets the result of the next picker call. Each file is `{ name, mime, content?,
     * width?, height?, sizeBytes? }`, where `sizeBytes` overrides the size of `content`.
     */
    queuePick(...pickedFiles) {
      queuedPicks.push(pickedFiles);
    },

    /** For tests: `name` is 'photo' or 'camera'; `promptAnswer` follows an 'undetermined' state. */
    setPermission(name, state, promptAnswer = 'granted') {
      permissions[name] = { state, promptAnswer };
    },
  };
}
