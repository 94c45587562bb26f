const FOCUS_ATTRIBUTE = 'data-screen-reader-focus';

export const screenReader = {
  // A browser announces an element with the role `alert` by itself.
  announceText: () => {},

  // Only marks the element, because a phone's screen-reader focus does not move the input focus.
  moveFocus: (element) => {
    document.querySelector(`[${FOCUS_ATTRIBUTE}]`)?.removeAttribute(FOCUS_ATTRIBUTE);
    element.setAttribute(FOCUS_ATTRIBUTE, '');
  },
};
