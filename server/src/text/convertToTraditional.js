let converterPromise;

// The dictionaries are large, so only a process that converts text loads them.
const loadConverter = async () => {
  const { Converter } = await import('opencc-js/cn2t');
  return Converter({ from: 'cn', to: 'tw' });
};

export const convertToTraditional = async (text) => {
  converterPromise ??= loadConverter();
  return (await converterPromise)(text);
};
