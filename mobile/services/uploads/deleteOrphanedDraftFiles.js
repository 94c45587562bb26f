import { readAllDraftValues } from '../draftStore';

/** Deletes the file copies that no draft names. Call it at launch, before any form is open. */
export const deleteOrphanedDraftFiles = async (draftFiles) => {
  const fileNames = await draftFiles.listFileNames();
  if (fileNames.length === 0) return;

  // File names are unique, so a text search works for every form's draft shape.
  const draftsJson = JSON.stringify(await readAllDraftValues());
  const orphanedNames = fileNames.filter((fileName) => !draftsJson.includes(fileName));
  await Promise.all(orphanedNames.map((fileName) => draftFiles.deleteFile(fileName)));
};
