import { z } from "zod";
import { createIntegerField, getTranslator, translateIssue } from "../src";

function getSpanishError(schema, input) {
  return translateIssue(schema.safeParse(input).error.issues[0], getTranslator("es"));
}

test("a schema's message is translated together with its field's name", () => {
  expect(getSpanishError(createIntegerField("fields.overallRating", 1, 5), 6)).toBe(
    "La valoración general debe ser un número entero de 1 a 5.",
  );
});

test("zod's own wording is never shown", () => {
  expect(getSpanishError(z.boolean(), "yes")).toBe("Hay un dato que no está bien.");
});
