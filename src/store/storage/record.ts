// The stored format of one biodata. docs/formats.md describes it.
import * as v from 'valibot';
import { FIELD_KEYS } from '../../biodata/fields';
import {
  FIELD_TYPES,
  HEADER_IMAGE_IDS,
  HEADER_LINE_KEYS,
  SECTIONS,
  STUDIO_ERROR_CODES,
  STUDIO_JOB_STATES,
  type Biodata,
} from '../../biodata/model';
import { getPhotoOwnerId, listPhotoUris, PHOTO_URI_PATTERN } from '../../biodata/photoUris';
import { LANGUAGES } from '../../i18n/language';

const RECORD_VERSION = 1;

export type Restored = { status: 'ok'; biodata: Biodata } | { status: 'damaged' | 'newer-version' };

const VALUE_PATTERNS: Partial<Record<string, RegExp>> = {
  date: /^(\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01]))?$/,
  time: /^(([01]\d|2[0-3]):[0-5]\d)?$/,
};

const idSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9-]{1,64}$/),
  v.check((id) => !(id in Object.prototype)),
);
const uriSchema = v.pipe(v.string(), v.regex(PHOTO_URI_PATTERN));
const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => new Date(text).toJSON() === text),
);

const fieldSchema = v.pipe(
  v.object({
    id: v.string(),
    section: v.picklist(SECTIONS),
    key: v.picklist([...FIELD_KEYS, 'custom']),
    label: v.optional(v.string()),
    type: v.picklist(FIELD_TYPES),
    value: v.string(),
    detail: v.optional(v.string()),
    draft: v.optional(v.strictTuple([v.string(), v.string(), v.string()])),
    usesDefault: v.optional(v.literal(true)),
    hidden: v.boolean(),
  }),
  v.check(({ type, value }) => VALUE_PATTERNS[type]?.test(value) ?? true),
);

const photoSchema = v.object({
  originalUri: uriSchema,
  croppedUri: uriSchema,
  studioUri: v.nullable(uriSchema),
  useStudio: v.boolean(),
  studioJob: v.nullable(
    v.object({
      jobId: v.string(),
      state: v.picklist(STUDIO_JOB_STATES),
      errorCode: v.nullable(v.picklist(STUDIO_ERROR_CODES)),
      startedAt: timestampSchema,
    }),
  ),
});

const biodataSchema: v.GenericSchema<Biodata> = v.pipe(
  v.object({
    id: idSchema,
    title: v.string(),
    language: v.picklist(LANGUAGES),
    designId: v.string(),
    headerImageId: v.picklist(HEADER_IMAGE_IDS),
    customHeaderImage: v.nullable(
      v.object({ uri: uriSchema, aspectRatio: v.pipe(v.number(), v.gtValue(0)) }),
    ),
    headerLineKey: v.picklist(HEADER_LINE_KEYS),
    customHeaderLine: v.string(),
    titleLine: v.nullable(v.string()),
    photo: v.nullable(photoSchema),
    fields: v.array(fieldSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check(({ fields }) => new Set(fields.map(({ id }) => id)).size === fields.length),
  v.check((biodata) => listPhotoUris(biodata).every((uri) => getPhotoOwnerId(uri) === biodata.id)),
);

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), biodata: v.optional(v.unknown()) }),
);

export function serializeBiodata(biodata: Biodata): string {
  return JSON.stringify({ version: RECORD_VERSION, biodata });
}

/** The only function that turns stored text into a `Biodata`. */
export function restoreBiodata(text: string): Restored {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { status: 'damaged' };
  if (envelope.output.version > RECORD_VERSION) return { status: 'newer-version' };
  const biodata = v.safeParse(biodataSchema, envelope.output.biodata);
  return biodata.success ? { status: 'ok', biodata: biodata.output } : { status: 'damaged' };
}
