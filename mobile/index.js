import { registerRootComponent } from 'expo';

import { nativeAdapters } from './adapters/nativeAdapters';
import App from './App';

const Root = () => <App adapters={nativeAdapters} />;

registerRootComponent(Root);
