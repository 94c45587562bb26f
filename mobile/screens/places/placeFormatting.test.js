import i18n from '../../locales/i18n';
import { formatDistance } from '../../utils/distance';
import { formatPhone } from './formatPhone';
import { getMarkerCamera } from './mapCamera';

describe('formatDistance', () => {
  it.each([
    [2, '10 m'],
    [994, '990 m'],
    [996, '1.0 km'],
    [14_600, '15 km'],
  ])('formats %d metres as %s', (meters, expectedText) => {
    expect(formatDistance(meters, i18n.t)).toBe(expectedText);
  });
});

describe('formatPhone', () => {
  it.each([
    ['+14165550123', '+1 416-555-0123'],
    ['4165550123,12', '416-555-0123 ext. 12'],
    ['0255501234', '0255501234'],
  ])('formats %s as %s', (phone, expectedText) => {
    expect(formatPhone(phone, i18n.t)).toBe(expectedText);
  });
});

describe('getMarkerCamera', () => {
  it('ignores a marker far outside the city', () => {
    const city = { lat: 43.7, lng: -79.4 };
    const nearMarker = { lat: 43.65, lng: -79.38 };

    expect(getMarkerCamera([nearMarker, { lat: 49.25, lng: -123.12 }], city)).toEqual({
      center: nearMarker,
      zoom: 15,
    });
  });
});
