const fetchText = async (url) => (await fetch(url)).text();

/** Metro compiles a bundle on its first request, during which a browser would show a blank page. */
export const compilePreview = async (previewUrl) => {
  const [, bundlePath] = (await fetchText(previewUrl)).match(/<script src="([^"]+)"/);
  await fetchText(new URL(bundlePath, previewUrl));
};
