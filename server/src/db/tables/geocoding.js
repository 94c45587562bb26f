import {
  bigint,
  boolean,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const definePosition = () => ({
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

// Each natural primary key serves the lookup and makes a repeated import add nothing.

export const addresses = pgTable(
  'addresses',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    gridCell: integer().notNull(),
    streetName: text().notNull(),
    streetType: text().notNull(),
    streetDirection: text().notNull(),
    // Equal unless the building has a number range. 0 for a point with no house number.
    firstNumber: integer().notNull(),
    lastNumber: integer().notNull(),
    numberSuffix: text().notNull(),
    cityKey: text(),
    districtKey: text(),
    postcode: text(),
    ...definePosition(),
  },
  (table) => [
    primaryKey({
      name: 'addresses_pk',
      columns: [
        table.gridCell,
        table.streetName,
        table.firstNumber,
        table.lat,
        table.lng,
        table.lastNumber,
        table.numberSuffix,
        table.streetType,
        table.streetDirection,
      ],
    }),
  ],
);

export const postcodes = pgTable(
  'postcodes',
  {
    code: text().notNull(),
    gridCell: integer().notNull(),
    // False when the position is that of the first imported address with this code.
    isCentroid: boolean().notNull(),
    ...definePosition(),
  },
  (table) => [
    primaryKey({ name: 'postcodes_pk', columns: [table.code, table.gridCell, table.isCentroid] }),
  ],
);

/** The extent of each town or suburb, as points on a coarse grid. */
export const localities = pgTable(
  'localities',
  { nameKey: text().notNull(), ...definePosition() },
  (table) => [
    primaryKey({ name: 'localities_pk', columns: [table.nameKey, table.lat, table.lng] }),
  ],
);

/** The bundled address packages that are loaded, as `name@version`. */
export const addressPackages = pgTable('address_packages', { id: text().primaryKey() });
