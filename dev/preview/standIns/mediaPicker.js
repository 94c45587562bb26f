const UNKNOWN_METADATA = { width: 0, height: 0, durationMs: null };

const chooseFiles = (inputProperties) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    const resolveSelection = () => {
      input.remove();
      resolve([...input.files]);
    };
    Object.assign(input, {
      type: 'file',
      hidden: true,
      onchange: resolveSelection,
      oncancel: resolveSelection,
      ...inputProperties,
    });
    document.body.append(input);
    input.click();
  });

const readImageMetadata = (uri) =>
  new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve({ width: image.width, height: image.height, durationMs: null });
    image.onerror = () => resolve(UNKNOWN_METADATA);
    image.src = uri;
  });

const readVideoMetadata = (uri) =>
  new Promise((resolve) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        durationMs: Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : null,
      });
    video.onerror = () => resolve(UNKNOWN_METADATA);
    video.src = uri;
  });

const METADATA_READERS = { image: readImageMetadata, video: readVideoMetadata };

const describeFile = async (file, type) => {
  const uri = URL.createObjectURL(file);
  const metadata = await METADATA_READERS[type](uri);
  return { type, uri, name: file.name, mimeType: file.type, byteCount: file.size, ...metadata };
};

export const mediaPicker = {
  async pickImages({ limit }) {
    const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map((file) => describeFile(file, 'image')));
  },

  async pickVideo() {
    const [file] = await chooseFiles({ accept: 'video/*' });
    return file ? describeFile(file, 'video') : null;
  },
};
