/** Home's round shortcuts, in display order. `color` is a key of the theme's colors. */
export const SHORTCUTS = [
  {
    labelKey: 'home.shortcuts.ask',
    icon: 'create',
    color: 'primary',
    routeName: 'ComposePost',
    requiresWrite: true,
  },
  {
    labelKey: 'places.shortcut',
    icon: 'storefront',
    color: 'coral',
    routeName: 'PlaceForm',
    requiresWrite: true,
  },
  {
    labelKey: 'events.shortcut',
    icon: 'calendar',
    color: 'amber',
    routeName: 'EventForm',
    requiresWrite: true,
  },
  { labelKey: 'magazine.title', icon: 'book', color: 'blue', routeName: 'Magazine' },
];
