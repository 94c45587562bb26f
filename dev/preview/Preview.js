import './preview.css';

import App from '@guzhi/mobile/App';

import DevPanel from './panel/DevPanel.js';
import { DEV_TOOLS_URL } from './panel/devToolsApi.js';
import { previewAdapters } from './previewAdapters.js';

const MIN_WIDE_WINDOW_WIDTH = 800;

const isFramed = window.self !== window.top;
const isWideWindow = window.innerWidth >= MIN_WIDE_WINDOW_WIDTH;

const Preview = () => {
  if (isFramed || !DEV_TOOLS_URL) return <App adapters={previewAdapters} />;

  // In an iframe, the app's window dimensions and modals are those of a phone.
  if (isWideWindow) {
    return (
      <div className="wide-layout">
        <iframe title="Guzhi" src={window.location.href} />
        <DevPanel />
      </div>
    );
  }

  return (
    <>
      <App adapters={previewAdapters} />
      <details className="drawer">
        <summary aria-label="Test logins and mail" />
        <DevPanel />
      </details>
    </>
  );
};

export default Preview;
