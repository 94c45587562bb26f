const HDR_TRANSFER_FUNCTIONS = ['arib-std-b67', 'smpte2084'];

const getPixelAspectRatio = ({ sample_aspect_ratio: ratio = '1:1' }) => {
  const [numerator, denominator] = ratio.split(':').map(Number);
  return numerator / denominator || 1;
};

const getDisplaySize = (stream) => {
  const width = Math.round(stream.width * getPixelAspectRatio(stream));
  const { height } = stream;
  const isSideways = stream.side_data_list?.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return isSideways ? { width: height, height: width } : { width, height };
};

// An iPhone records spatial audio, which ffmpeg cannot decode, beside an AAC track.
const findAudioStream = (streams) =>
  streams.find((stream) => stream.codec_name === 'aac') ??
  streams.find((stream) => stream.codec_type === 'audio' && stream.codec_name);

/** Turns ffprobe's JSON into a description of the video, or null if the file has none. */
export const parseVideoProbe = ({ streams, format }) => {
  const videoStream = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  const durationSec = Number(format.duration);
  if (!videoStream?.width || !videoStream.height || !durationSec) return null;

  const audioStream = findAudioStream(streams);
  return {
    ...getDisplaySize(videoStream),
    filePath: format.filename,
    durationSec,
    streamIndex: videoStream.index,
    codec: videoStream.codec_name,
    pixelFormat: videoStream.pix_fmt,
    isHdr: HDR_TRANSFER_FUNCTIONS.includes(videoStream.color_transfer),
    audio: audioStream && { streamIndex: audioStream.index, codec: audioStream.codec_name },
  };
};
