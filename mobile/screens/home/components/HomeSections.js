import UpcomingEvents from '../../events/components/UpcomingEvents';
import TopPlaces from '../../places/components/TopPlaces';
import GreetingBanner from './GreetingBanner';
import NewestPosts from './NewestPosts';
import ShortcutRow from './ShortcutRow';

/** Home from top to bottom. A section pads itself, so that a carousel can reach the screen's edges. */
const HomeSections = ({ home }) => (
  <>
    <GreetingBanner />
    <ShortcutRow />
    <UpcomingEvents events={home.events} />
    <TopPlaces places={home.topPlaces} />
    <NewestPosts posts={home.posts} />
  </>
);

export default HomeSections;
