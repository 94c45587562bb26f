import { createTransport } from './transport';

test('creates the {uri, name, type} part that React Native streams from disk', () => {
  const file = { type: 'video', uri: 'file:///a.mov', name: 'a.mov', mimeType: 'video/quicktime' };

  const part = createTransport({ apiUrl: 'https://guzhi.example' }).createFilePart(file);

  expect(part).toEqual({ uri: 'file:///a.mov', name: 'a.mov', type: 'video/quicktime' });
});
