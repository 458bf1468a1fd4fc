import { z } from 'zod';

/** The path of every field that a schema has, optional and nested ones too. */
export function fieldPathsOf(schema: z.core.$ZodType | undefined): string[][] {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)
    return fieldPathsOf(schema.unwrap());
  if (!(schema instanceof z.ZodObject)) return [];
  return Object.entries(schema.shape).flatMap(([key, field]) => [
    [key],
    ...fieldPathsOf(field).map((rest) => [key, ...rest]),
  ]);
}

/** A copy with one field replaced. */
export function withField<Whole>(whole: Whole, [key, ...rest]: string[], value: unknown): Whole {
  if (key === undefined) return value as Whole;
  return { ...whole, [key]: withField((whole as Record<string, unknown> | undefined)?.[key], rest, value) };
}
