// Removes the built-ins that Node has and Hermes lacks, so that code that needs one fails in Jest.

const INTL_MEMBERS_IN_HERMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const deleteProperties = (object, names) => names.forEach((name) => delete object[name]);

deleteProperties(globalThis, ['crypto', 'Iterator']);
deleteProperties(Array, ['fromAsync']);
deleteProperties(Array.prototype, ['toSorted']);
deleteProperties(Object, ['groupBy']);
deleteProperties(Map, ['groupBy']);
deleteProperties(iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype));
deleteProperties(
  Intl,
  Object.getOwnPropertyNames(Intl).filter((name) => !INTL_MEMBERS_IN_HERMES.includes(name)),
);
