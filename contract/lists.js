/** An omitted list stays undefined, so that an update keeps it. Null is the empty list. */
export const createOptionalListSchema = (listSchema) =>
  listSchema
    .nullable()
    .transform((list) => list ?? [])
    .optional();
