globalThis.fetch = globalThis.nodeFetch;

// A real server responds at any time, so no act() scope can contain the updates that it causes.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
