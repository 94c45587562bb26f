import { Directory, File, Paths } from 'expo-file-system';

import { draftFiles } from './draftFiles';

const createPickedFile = () => {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  file.write('image bytes');
  return file;
};

afterEach(() => {
  const directory = new Directory(Paths.document, 'drafts');
  if (directory.exists) directory.delete();
});

test('lists no files before the first copy', async () => {
  expect(await draftFiles.listFileNames()).toEqual([]);
});

test("returns a relative name with the source's extension", async () => {
  expect(await draftFiles.copyFile(createPickedFile())).toMatch(/^[\w-]+\.jpg$/);
});

test("keeps the copy after the picker's file is deleted", async () => {
  const pickedFile = createPickedFile();
  const fileName = await draftFiles.copyFile(pickedFile);

  pickedFile.delete();

  expect(await new File(draftFiles.getFileUri(fileName)).text()).toBe('image bytes');
});

test('deletes only the named file', async () => {
  const deletedName = await draftFiles.copyFile(createPickedFile());
  const remainingName = await draftFiles.copyFile(createPickedFile());

  await draftFiles.deleteFile(deletedName);

  expect(await draftFiles.listFileNames()).toEqual([remainingName]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(draftFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
