import UpcomingEvents from '../../events/components/UpcomingEvents';
import ArticleBanner from '../../magazine/components/ArticleBanner';
import TopPlaces from '../../places/components/TopPlaces';
import FirstPostBanner from './FirstPostBanner';
import GreetingBanner from './GreetingBanner';
import NewestPosts from './NewestPosts';
import ShortcutRow from './ShortcutRow';

/** Home from top to bottom. A section pads itself, so that a carousel can reach the screen's edges. */
const HomeSections = ({ home }) => {
  const hasPosts = home.posts.length > 0;
  const articleBanner = home.article && <ArticleBanner article={home.article} />;

  // Without posts, the prompt comes first, so that a small phone shows it without scrolling.
  return (
    <>
      {hasPosts ? (articleBanner ?? <GreetingBanner />) : <FirstPostBanner />}
      <ShortcutRow />
      {!hasPosts && articleBanner}
      <UpcomingEvents events={home.events} />
      <TopPlaces places={home.topPlaces} />
      {hasPosts && <NewestPosts posts={home.posts} />}
    </>
  );
};

export default HomeSections;
