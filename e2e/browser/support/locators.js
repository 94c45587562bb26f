export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** For a card, a row or a badged icon, whose accessible name continues after `text`. */
export const getButtonContaining = (page, text) => page.getByRole('button', { name: text });

/** A screen under the top one stays in the DOM, and `getByText` alone also matches its text. */
export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
