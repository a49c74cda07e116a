import {
  areaKeyField,
  buildAreaTranslation,
  createNameField,
  formatCareArea,
  localizeCareArea,
  TRANSLATED_LANGUAGES,
  type CareArea,
} from "@inchstones/core";
import { z } from "zod";
import { createCareAreaModel } from "../models/careAreaModel";
import { parseInput } from "../services/serviceError";
import type { Command, CommandContext } from "./command";

const namesSchema = z.object({
  plainName: createNameField("fields.plainName"),
  clinicalTerm: createNameField("fields.clinicalTerm"),
});

async function updateCareArea(
  { connectDatabase, printLine }: CommandContext,
  key: string | undefined,
  getChanges: (area: CareArea) => Partial<CareArea>,
): Promise<void> {
  const model = createCareAreaModel(await connectDatabase());
  const areas = await model.listCareAreas();
  const area = areas.find((candidate) => candidate.key === key);
  if (!area)
    throw new Error(`No care area has the key "${key}". Keys: ${areas.map(({ key }) => key).join(", ")}`);
  await model.saveCareArea({ ...area, ...getChanges(area) });
  printLine(`Updated care area "${key}".`);
}

export const careAreaCommands: Command[] = [
  {
    name: "list-areas",
    parameters: [],
    summary: "List the care areas.",
    async run({ connectDatabase, printLine }) {
      const areas = await createCareAreaModel(await connectDatabase()).listCareAreas();
      const keyWidth = Math.max(...areas.map((area) => area.key.length));
      for (const area of areas) {
        printLine(`${area.key.padEnd(keyWidth)}  ${formatCareArea(area)}${area.active ? "" : " (retired)"}`);
        for (const language of TRANSLATED_LANGUAGES.filter((code) => area.translations?.[code]))
          printLine(`${language.padStart(keyWidth)}  ${formatCareArea(localizeCareArea(area, language))}`);
      }
    },
  },
  {
    name: "add-area",
    parameters: ["key", "plain-name", "clinical-term"],
    summary: "Add a care area at the end of the list.",
    async run({ connectDatabase, printLine }, [key = "", plainName, clinicalTerm]) {
      if (!areaKeyField.safeParse(key).success)
        throw new Error(`Key "${key}" needs up to 40 lowercase letters, digits and hyphens, a letter first.`);
      const names = parseInput(namesSchema, { plainName, clinicalTerm });

      const model = createCareAreaModel(await connectDatabase());
      const areas = await model.listCareAreas();
      if (areas.some((area) => area.key === key))
        throw new Error(`A care area already has the key "${key}".`);
      const sortOrder = 1 + Math.max(0, ...areas.map((area) => area.sortOrder));
      await model.saveCareArea({ key, ...names, sortOrder, active: true });
      printLine(`Added care area "${key}".`);
    },
  },
  {
    name: "rename-area",
    parameters: ["key", "plain-name", "clinical-term"],
    summary: "Change the names of a care area.",
    run: (context, [key, plainName, clinicalTerm]) =>
      updateCareArea(context, key, () => parseInput(namesSchema, { plainName, clinicalTerm })),
  },
  {
    name: "translate-area",
    parameters: ["key", "language", "plain-name", "clinical-term"],
    summary: "Translate the current names of a care area.",
    async run(context, [key, languageCode, plainName, clinicalTerm]) {
      const language = TRANSLATED_LANGUAGES.find((candidate) => candidate === languageCode?.toLowerCase());
      if (!language)
        throw new Error(`Language "${languageCode}" is not one of: ${TRANSLATED_LANGUAGES.join(", ")}`);
      const names = parseInput(namesSchema, { plainName, clinicalTerm });
      await updateCareArea(context, key, (area) => ({
        translations: { ...area.translations, [language]: buildAreaTranslation(area, names) },
      }));
    },
  },
  {
    name: "retire-area",
    parameters: ["key"],
    summary: 'Stop offering a care area. Its goals stay, under "Other".',
    run: (context, [key]) => updateCareArea(context, key, () => ({ active: false })),
  },
  {
    name: "restore-area",
    parameters: ["key"],
    summary: "Offer a retired care area again.",
    run: (context, [key]) => updateCareArea(context, key, () => ({ active: true })),
  },
];
