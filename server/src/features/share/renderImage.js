import { html } from 'hono/html';

/**
 * The address is relative to /share/<type>/<id>. The image then has the page's origin, as the
 * Content-Security-Policy requires, under any host name or path prefix.
 */
export const renderImage = (config, { url, width, height }) =>
  html`<img
    src="../..${url.slice(config.publicUrl.length)}"
    width="${width}"
    height="${height}"
    alt=""
  />`;
