const NORTH_AMERICAN_NUMBER = /^(\+?1)?([2-9]\d\d)([2-9]\d\d)(\d{4})$/;

/** Groups the digits of a North American number, and names an extension. */
export const formatPhone = (phone, t) => {
  const [digits, extension] = phone.split(',');
  const number = digits.replace(NORTH_AMERICAN_NUMBER, '$1 $2-$3-$4').trim();
  return extension ? t('places.detail.phoneWithExtension', { number, extension }) : number;
};
