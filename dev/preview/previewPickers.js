import { PermissionDeniedError } from '../../src/services/files/PermissionDeniedError';

/** Browser tests set `previewPermissions`, such as `{ photo: 'denied' }`, to see those states. */
async function getPermission(name) {
  return window.previewPermissions?.[name] ?? 'granted';
}

async function readImageSize(file) {
  if (!file.type.startsWith('image/')) return {};
  try {
    const { width, height } = await createImageBitmap(file);
    return { width, height };
  } catch {
    return {};
  }
}

async function describeFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
    ...(await readImageSize(file)),
  };
}

/** Opens a file input, which Playwright answers through its `filechooser` event. */
async function pickFiles(types, multiple) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept: types.join(','), multiple });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all([...input.files].map(describeFile));
}

export const previewPickers = {
  pickDocuments: ({ multiple = false, types = [] } = {}) => pickFiles(types, multiple),
  pickMedia: ({ multiple = false, includeVideos = false } = {}) =>
    pickFiles(includeVideos ? ['image/*', 'video/*'] : ['image/*'], multiple),
  async takePhoto() {
    if ((await getPermission('camera')) !== 'granted') throw new PermissionDeniedError('camera');
    return pickFiles(['image/*'], false);
  },
  getPhotoPermission: () => getPermission('photo'),
  requestPhotoPermission: () => getPermission('photo'),
  getCameraPermission: () => getPermission('camera'),
  requestCameraPermission: () => getPermission('camera'),
};
