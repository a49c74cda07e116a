import { z } from "zod";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import { createLineField, createTextField, instantSchema, unreadableSchema } from "./fields";

/** Chosen so that a full page prints on one sheet of A4 or Letter. */
export const ABOUT_ME_LIMITS = { alert: 200, topic: 300, contacts: 4, contactName: 50, phone: 30 } as const;

export const ALERT_FIELDS = ["allergies", "seizures", "runningOff", "otherSafety"] as const;
export const TOPIC_FIELDS = ["communication", "upsets", "calms", "loves"] as const;
export type AlertField = (typeof ALERT_FIELDS)[number];
export type TopicField = (typeof TOPIC_FIELDS)[number];

const contactSchema = z.object({
  name: createLineField("fields.name", { min: 1, max: ABOUT_ME_LIMITS.contactName }),
  phone: createLineField("aboutMe.fields.phone", { min: 1, max: ABOUT_ME_LIMITS.phone }).refine(
    (phone) => /(\p{Nd}\P{Nd}*){3}/u.test(phone),
    encodeMessage("aboutMe.validation.phone"),
  ),
});
export type CallContact = z.output<typeof contactSchema>;

const CONTACTS_MESSAGE = encodeMessage("aboutMe.validation.contacts", { max: ABOUT_ME_LIMITS.contacts });

export const aboutMeFieldsSchema = z.object({
  allergies: createTextField("aboutMe.fields.allergies", { max: ABOUT_ME_LIMITS.alert }),
  seizures: createTextField("aboutMe.fields.seizures", { max: ABOUT_ME_LIMITS.alert }),
  runningOff: createTextField("aboutMe.fields.runningOff", { max: ABOUT_ME_LIMITS.alert }),
  otherSafety: createTextField("aboutMe.fields.otherSafety", { max: ABOUT_ME_LIMITS.alert }),
  communication: createTextField("aboutMe.fields.communication", { max: ABOUT_ME_LIMITS.topic }),
  upsets: createTextField("aboutMe.fields.upsets", { max: ABOUT_ME_LIMITS.topic }),
  calms: createTextField("aboutMe.fields.calms", { max: ABOUT_ME_LIMITS.topic }),
  loves: createTextField("aboutMe.fields.loves", { max: ABOUT_ME_LIMITS.topic }),
  contacts: z.array(contactSchema, CONTACTS_MESSAGE).max(ABOUT_ME_LIMITS.contacts, CONTACTS_MESSAGE),
});
export type AboutMeFields = z.output<typeof aboutMeFieldsSchema>;

const aboutMeChangesSchema = createChangesSchema(aboutMeFieldsSchema);
export type AboutMeChanges = z.output<typeof aboutMeChangesSchema>;

export const aboutMeSchema = aboutMeFieldsSchema.extend({
  updatedAt: instantSchema,
  unreadable: unreadableSchema,
});
export type AboutMe = z.infer<typeof aboutMeSchema>;

export const aboutMeEndpoints = {
  updateAboutMe: {
    method: "PATCH",
    path: "/children/:id/about-me",
    summary:
      "Edits the child's About me page, which every member gets with `GET /children/:id/home`. For the owner, and parents with full access to all areas.",
    body: aboutMeChangesSchema,
    response: z.object({ aboutMe: aboutMeSchema }),
  },
} as const satisfies Record<string, Endpoint>;
