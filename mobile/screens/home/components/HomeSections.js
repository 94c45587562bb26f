import UpcomingEvents from '../../events/components/UpcomingEvents';
import ArticleBanner from '../../magazine/components/ArticleBanner';
import TopPlaces from '../../places/components/TopPlaces';
import GreetingBanner from './GreetingBanner';
import NewestPosts from './NewestPosts';
import ShortcutRow from './ShortcutRow';

/** Home from top to bottom. A section pads itself, so that a carousel can reach the screen's edges. */
const HomeSections = ({ home }) => (
  <>
    {home.article ? <ArticleBanner article={home.article} /> : <GreetingBanner />}
    <ShortcutRow />
    <UpcomingEvents events={home.events} />
    <TopPlaces places={home.topPlaces} />
    <NewestPosts posts={home.posts} />
  </>
);

export default HomeSections;
