const SAVE_INTERVAL_HOURS = 3;

export default async function loadSaved({ members, content, runHoursAgo }) {
  const sources = {
    post: content.forum,
    place: content.places,
    article: content.magazine,
    event: content.events,
  };
  const paths = [0, 1].flatMap((index) =>
    Object.entries(sources).map(
      ([type, items]) => `/me/saved/${type}/${Object.values(items)[index].id}`,
    ),
  );

  for (const [index, path] of paths.entries()) {
    await runHoursAgo((index + 1) * SAVE_INTERVAL_HOURS, () => members.member.put(path));
  }
}
