export const buildSavedItem = (type, content) => ({
  type,
  id: content.id,
  isAvailable: true,
  title: content.title ?? content.nameEn ?? content.titleEn,
  savedAt: new Date().toISOString(),
});
