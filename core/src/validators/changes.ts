import type { z } from "zod";

type OptionalShape<Shape extends z.ZodRawShape> = { [Field in keyof Shape]: z.ZodOptional<Shape[Field]> };

type ChangesSchema<Shape extends z.ZodRawShape> = z.ZodObject<
  OptionalShape<Shape> & { expected: z.ZodOptional<z.ZodObject<OptionalShape<Shape>>> }
>;

/** The body of a PATCH: the changed fields and, in `expected`, the values that they replace. */
export type Changes<Fields> = Partial<Fields> & { expected?: Partial<Fields> };

export function createChangesSchema<Shape extends z.ZodRawShape>(
  fieldsSchema: z.ZodObject<Shape>,
): ChangesSchema<Shape> {
  const partialSchema = fieldsSchema.partial();
  const expected = partialSchema
    .optional()
    .meta({ title: "object", description: "The changed fields as they were when the form opened." });
  return partialSchema.extend({ expected }) as unknown as ChangesSchema<Shape>;
}
