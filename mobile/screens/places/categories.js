import { PLACE_CATEGORIES, SERVICE_LANGUAGES } from '@guzhi/contract/places';

/** `color` is a key of the theme's colors. */
export const CATEGORY_STYLES = {
  restaurant: { icon: 'restaurant', color: 'coral' },
  shopping: { icon: 'bag-handle', color: 'amber' },
  experience: { icon: 'sparkles', color: 'purple' },
  service: { icon: 'briefcase', color: 'blue' },
};

export const getCategoryOptions = (t) =>
  PLACE_CATEGORIES.map((category) => ({
    value: category,
    label: t(`places.categories.${category}`),
    icon: CATEGORY_STYLES[category].icon,
  }));

export const getServiceLanguageOptions = (t) =>
  SERVICE_LANGUAGES.map((language) => ({
    value: language,
    label: t(`places.serviceLanguages.${language}`),
  }));
