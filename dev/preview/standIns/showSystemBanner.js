const BANNER_DURATION_MS = 5000;

const BANNER_STYLE = {
  position: 'fixed',
  inset: '8px 8px auto',
  zIndex: 10_000,
  padding: '12px 16px',
  borderRadius: '16px',
  background: 'white',
  color: 'black',
  font: '14px/1.5 system-ui, sans-serif',
  overflowWrap: 'anywhere',
};

const createTextElement = (tagName, textContent) =>
  Object.assign(document.createElement(tagName), { textContent });

/** Shows, outside `App`, what the phone's operating system would have shown. */
export const showSystemBanner = ({ title, body, onClick }) => {
  const banner = document.createElement('div');
  banner.role = 'status';
  banner.append(createTextElement('strong', title), createTextElement('div', body));
  banner.onclick = () => {
    banner.remove();
    onClick?.();
  };
  Object.assign(banner.style, BANNER_STYLE);
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};
