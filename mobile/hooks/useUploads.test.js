import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildImage, buildPickedImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { act, waitFor } from '@testing-library/react-native';

import { ApiError } from '../services/ApiError';
import { writeDraft } from '../services/draftStore';
import { deleteOrphanedDraftFiles } from '../services/uploads/deleteOrphanedDraftFiles';
import { createManualUploads } from '../test/createManualUploads';
import { renderHookWithProviders } from '../test/renderApp';
import { useUploads } from './useUploads';

const renderUploads = async (hookOptions, renderOptions) => {
  const view = await renderHookWithProviders(() => useUploads(hookOptions), renderOptions);
  const getStatuses = () => view.result.current.items.map((item) => item.status);
  return {
    ...view,
    waitForStatuses: (expected) => waitFor(() => expect(getStatuses()).toEqual(expected)),
    addImages: async (imageCount) => {
      for (let index = 0; index < imageCount; index += 1) {
        await act(() => view.result.current.addFiles([buildPickedImage()]));
      }
    },
  };
};

const renderManualUploads = async () => {
  const server = createFakeServer();
  const { transport, uploadRequests } = createManualUploads(server);
  return { uploadRequests, ...(await renderUploads({}, { server, adapters: { transport } })) };
};

describe('uploading', () => {
  it('uploads two files at a time', async () => {
    const { addImages, waitForStatuses, uploadRequests } = await renderManualUploads();

    await addImages(3);
    await waitForStatuses(['uploading', 'uploading', 'queued']);

    uploadRequests[0].complete();
    await waitForStatuses(['uploaded', 'uploading', 'uploading']);
  });

  it('retries a failed upload on reconnect', async () => {
    const { server, adapters, addImages, waitForStatuses } = await renderUploads();
    act(() => adapters.network.setOnline(false));
    server.failNext('POST /media', 'network_error');
    await addImages(1);
    await waitForStatuses(['failed']);

    act(() => adapters.network.setOnline(true));

    await waitForStatuses(['uploaded']);
  });

  it('aborts its uploads on unmount', async () => {
    const { addImages, uploadRequests, unmount } = await renderManualUploads();
    await addImages(1);

    unmount();

    expect(uploadRequests[0].signal.aborted).toBe(true);
  });
});

describe('submit', () => {
  it('includes picked files that are still being copied', async () => {
    const { result } = await renderUploads();
    const send = jest.fn();

    await act(() => {
      result.current.addFiles([buildPickedImage(), buildPickedImage()]);
      return result.current.submit(send);
    });

    expect(send).toHaveBeenCalledWith([expect.any(String), expect.any(String)]);
  });

  it('sends the ids in the picked order, only after every upload', async () => {
    const { result, server, addImages, uploadRequests } = await renderManualUploads();
    const send = jest.fn();
    await addImages(2);
    result.current.submit(send);

    await act(async () => uploadRequests[1].complete());
    expect(send).not.toHaveBeenCalled();
    await act(async () => uploadRequests[0].complete());

    const [secondImage, firstImage] = server.records.media;
    expect(send.mock.calls).toEqual([[[firstImage.id, secondImage.id]]]);
  });

  it('rejects without sending when the retry of a failed upload also fails', async () => {
    const { result, server, addImages } = await renderUploads();
    const send = jest.fn();
    server.failNext('POST /media', 'network_error');
    server.failNext('POST /media', 'timeout');
    await addImages(1);

    await act(() => expect(result.current.submit(send)).rejects.toMatchObject({ code: 'timeout' }));

    expect(send).not.toHaveBeenCalled();
  });

  it('rejects when an item is removed while it waits', async () => {
    const { result, addImages } = await renderManualUploads();
    await addImages(1);
    const outcome = result.current.submit(jest.fn()).catch((error) => error);

    await act(async () => result.current.removeItem(result.current.items[0].id));

    expect(await outcome).toMatchObject({ code: 'cancelled' });
  });

  it('uploads only the unattached files again after media_not_found', async () => {
    const attachedImage = buildImage();
    const { result, server, addImages } = await renderUploads({ media: [attachedImage] });
    const send = jest.fn().mockRejectedValueOnce(new ApiError({ code: 'media_not_found' }));
    await addImages(1);

    await act(() => result.current.submit(send));

    expect(send).toHaveBeenLastCalledWith([attachedImage.id, server.records.media[1].id]);
  });

  it('deletes the file copies only after a successful send', async () => {
    const { result, adapters, addImages } = await renderUploads();
    const send = jest.fn().mockRejectedValueOnce(new ApiError({ code: 'timeout' }));
    await addImages(1);

    await act(() => expect(result.current.submit(send)).rejects.toThrow());
    expect(await adapters.draftFiles.listFileNames()).toHaveLength(1);

    await act(() => result.current.submit(send));
    expect(await adapters.draftFiles.listFileNames()).toEqual([]);
  });
});

describe('drafts', () => {
  it('uploads only the unfinished files of a restored draft', async () => {
    const { result, adapters, addImages, uploadRequests, unmount } = await renderManualUploads();
    await addImages(2);
    await act(async () => uploadRequests[0].complete());
    const { draftItems } = result.current;
    unmount();

    const { draftFiles } = adapters;
    const { server, waitForStatuses } = await renderUploads(
      { draftItems },
      { adapters: { draftFiles } },
    );

    await waitForStatuses(['uploaded', 'uploaded']);
    expect(server.findRequests('POST /media')).toHaveLength(1);
  });

  it("drops a draft's attached media that the content no longer has", async () => {
    const [removedImage, retainedImage] = [buildImage(), buildImage()];
    const draftItems = [removedImage, retainedImage].map((media) => ({ file: null, media }));

    const { result } = await renderUploads({ draftItems, media: [retainedImage] });

    expect(result.current.items).toMatchObject([{ media: retainedImage }]);
  });

  it('keeps the identity of draftItems during progress', async () => {
    const { result, addImages, uploadRequests } = await renderManualUploads();
    await addImages(1);
    const { draftItems } = result.current;

    act(() => uploadRequests[0].reportProgress(0.5));

    expect(result.current.draftItems).toBe(draftItems);
  });

  it('returns to the saved media and deletes the copies on clear', async () => {
    const { result, adapters, addImages } = await renderUploads({ media: [buildImage()] });
    await addImages(1);

    await act(async () => result.current.clear());

    expect(result.current).toMatchObject({ isDirty: false, items: [{ status: 'attached' }] });
    expect(await adapters.draftFiles.listFileNames()).toEqual([]);
  });

  it('deletes only the copies that no draft names', async () => {
    const { result, server, adapters, addImages } = await renderUploads();
    await addImages(2);
    const [draftItem] = result.current.draftItems;
    await writeDraft(server.user.id, 'post:new', { payload: { media: [draftItem] } });

    await deleteOrphanedDraftFiles(adapters.draftFiles);

    expect(await adapters.draftFiles.listFileNames()).toEqual([draftItem.file.fileName]);
  });
});
