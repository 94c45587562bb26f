import { MAX_VIDEO_BYTES } from '@guzhi/contract/limits';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import {
  buildImage,
  buildPickedImage,
  buildPickedVideo,
  buildVideo,
} from '@guzhi/dev/fakeServer/mediaFactories';
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';

import { useUploads } from '../../hooks/useUploads';
import { navigationRef } from '../../navigation/navigationRef';
import { createManualUploads } from '../../test/createManualUploads';
import { renderWithProviders } from '../../test/renderApp';
import Button from '../Button';
import ImageField from './ImageField';
import MediaField from './MediaField';
import MediaGallery from './MediaGallery';
import MediaPreview from './MediaPreview';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const queryButton = (name) => screen.queryByRole('button', { name });

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));

describe('MediaField', () => {
  const PostMediaField = () => <MediaField uploads={useUploads()} allowsVideo />;

  const pickVideo = async (fields, renderOptions) => {
    const view = await renderWithProviders(<PostMediaField />, renderOptions);
    view.adapters.mediaPicker.pickVideo.mockResolvedValue(buildPickedVideo(fields));
    await pressButton('Add video');
    return view;
  };

  const startVideoUpload = async () => {
    const server = createFakeServer();
    const { transport, uploadRequests } = createManualUploads(server);
    await pickVideo({}, { server, adapters: { transport } });
    return uploadRequests[0];
  };

  const failVideoUpload = (failure) => {
    const server = createFakeServer();
    server.failNext('POST /media', failure);
    return pickVideo({}, { server });
  };

  it.each([180_000, 180_400, null])('uploads a video with durationMs %s', async (durationMs) => {
    const { server } = await pickVideo({ durationMs });

    expect(server.records.media).toMatchObject([{ type: 'video' }]);
  });

  it.each([
    [{ durationMs: 240_000 }, 'This video is 4:00 long. Videos can be up to 3 minutes.'],
    [{ byteCount: MAX_VIDEO_BYTES + 1 }, 'This video is 201 MB. Videos can be up to 200 MB.'],
  ])('refuses a video with %j before upload', async (fields, expectedMessage) => {
    const { server } = await pickVideo(fields);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(server.findRequests('POST /media')).toEqual([]);
  });

  it('shows the progress of an upload', async () => {
    const request = await startVideoUpload();

    act(() => request.reportProgress(0.42));

    expect(screen.getByRole('progressbar')).toHaveTextContent('42%');
  });

  it('keeps the screen awake during an upload', async () => {
    useKeepAwake.mockClear();

    await startVideoUpload();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('aborts an upload when its tile is removed', async () => {
    const request = await startVideoUpload();

    await pressButton('Remove video');

    expect(request.signal.aborted).toBe(true);
  });

  it('retries a broken upload from its tile', async () => {
    await failVideoUpload('network_error');

    await pressButton('Retry upload');

    expect(await screen.findByText('2:00')).toBeOnTheScreen();
  });

  it('explains a refused file and offers no retry', async () => {
    await failVideoUpload('unsupported_media');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "This file type isn't supported. Choose a JPEG or PNG photo, or an MP4 or MOV video.",
    );
    expect(queryButton('Retry upload')).toBeNull();
  });

  it('offers no other file beside a video', async () => {
    await pickVideo();

    expect(queryButton(/^Add/)).toBeNull();
  });

  it('takes at most 9 images from a picker that ignores its limit', async () => {
    const { adapters } = await renderWithProviders(<PostMediaField />);
    adapters.mediaPicker.pickImages.mockResolvedValue(Array(10).fill(buildPickedImage()));

    await pressButton('Add photos');

    expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(9);
    expect(queryButton(/^Add/)).toBeNull();
  });

  it('shows an error when the picker cannot read a file', async () => {
    const { adapters } = await renderWithProviders(<PostMediaField />);
    adapters.mediaPicker.pickImages.mockRejectedValue(new Error('iCloud download failed'));

    await pressButton('Add photos');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't open that file/);
  });
});

describe('ImageField', () => {
  const CoverField = () => <ImageField uploads={useUploads({ maxImageCount: 1 })} shape="cover" />;

  it('replaces the image at each pick', async () => {
    const { adapters } = await renderWithProviders(<CoverField />);
    adapters.mediaPicker.pickImages
      .mockResolvedValueOnce([buildPickedImage({ name: 'first.jpg' })])
      .mockResolvedValueOnce([buildPickedImage({ name: 'second.jpg' })]);

    await pressButton('Add cover');
    await pressButton('Change cover');

    expect(await adapters.draftFiles.listFileNames()).toEqual([expect.stringContaining('second')]);
  });
});

describe('photo viewer', () => {
  it('opens at the pressed photo', async () => {
    await renderWithProviders(<MediaGallery media={[buildImage(), buildImage(), buildImage()]} />);

    await pressButton('View photo 2 of 3');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it('closes on the Android back button', async () => {
    await renderWithProviders(<MediaGallery media={[buildImage()]} />);
    await pressButton('View photo 1 of 1');

    fireEvent(queryButton('Close'), 'requestClose');

    expect(queryButton('Close')).toBeNull();
  });
});

describe('inline video', () => {
  const [firstVideo, secondVideo] = [buildVideo(), buildVideo()];

  const getPlayerSources = () =>
    screen
      .queryAllByTestId('video-view', { includeHiddenElements: true })
      .map(({ props }) => props.source);

  const RecyclableCell = () => {
    const [video, setVideo] = useState(firstVideo);
    return (
      <>
        <MediaPreview media={[video]} />
        <Button label="Recycle" onPress={() => setVideo(secondVideo)} />
      </>
    );
  };

  it('loads and plays only after a tap', async () => {
    await renderWithProviders(<MediaPreview media={[firstVideo]} />);
    expect(getPlayerSources()).toEqual([]);

    await pressButton('Play video');

    expect(screen.getByTestId('video-view')).toHaveProp('isPlaying', true);
  });

  it('stops when another video starts', async () => {
    await renderWithProviders(
      [firstVideo, secondVideo].map((video) => <MediaPreview key={video.id} media={[video]} />),
    );

    await pressButton('Play video');
    await pressButton('Play video');

    expect(getPlayerSources()).toEqual([secondVideo.url]);
  });

  it("shows the new item's thumbnail when its cell is recycled", async () => {
    await renderWithProviders(<RecyclableCell />);
    await pressButton('Play video');

    await pressButton('Recycle');

    expect(getPlayerSources()).toEqual([]);
    expect(screen.getByTestId('thumbnail')).toHaveProp('source', [{ uri: secondVideo.thumbUrl }]);
  });

  it('stops when the screen loses focus', async () => {
    await renderWithProviders(<MediaPreview media={[firstVideo]} />);
    await pressButton('Play video');

    act(() => navigationRef.dispatch(StackActions.push('Test')));

    await waitFor(() => expect(getPlayerSources()).toEqual([]));
  });
});
