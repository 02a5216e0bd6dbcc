import type { Language } from '../i18n/language';
import type { FIELD_LABELS } from '../i18n/words/fieldLabels';

export const SECTIONS = ['personal', 'education', 'family', 'contact'] as const;
export type Section = (typeof SECTIONS)[number];

export const FIELD_TYPES = ['text', 'multiline', 'date', 'time', 'picker'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export type FieldKey = keyof typeof FIELD_LABELS;

/** The part of a field that its input edits. */
export interface FieldContent {
  /**
   * Text as typed; a date as `YYYY-MM-DD`; a time as `HH:MM`; a picker's option key
   * (inches for height, `other` for typed detail alone). Empty when unset.
   */
  value: string;
  /** Picker only: text typed beside the option. */
  detail?: string;
  /** Date and time only: the three inputs as typed, while they form no valid `value`. */
  draft?: [string, string, string];
  /** Religion only: prints the translated default until the field is edited. */
  usesDefault?: true;
}

export interface Field extends FieldContent {
  id: string;
  section: Section;
  key: FieldKey | 'custom';
  /** Custom fields only. Other labels come from `FIELD_LABELS`. */
  label?: string;
  type: FieldType;
  hidden: boolean;
}

/** A field before it is added to a biodata. */
export type NewField = Omit<Field, 'id'>;

const PORTRAIT_IDS = ['buddha1', 'buddha2', 'buddha3', 'ambedkar1', 'ambedkar2'] as const;
export type PortraitId = (typeof PORTRAIT_IDS)[number];

export const HEADER_IMAGE_IDS = [...PORTRAIT_IDS, 'none', 'pair', 'custom'] as const;
export type HeaderImageId = (typeof HEADER_IMAGE_IDS)[number];

export const HEADER_LINE_KEYS = ['namo', 'jaibhim_namo', 'buddham', 'bhavatu', 'custom'] as const;
export type HeaderLineKey = (typeof HEADER_LINE_KEYS)[number];

export const STUDIO_ERROR_CODES = [
  'upload',
  'limit',
  'timeout',
  'network',
  'server',
  'interrupted',
  'storage',
  'bad_image',
  'no_face',
  'many_faces',
  'face_too_small',
  'head_cut',
] as const;
export type StudioErrorCode = (typeof STUDIO_ERROR_CODES)[number];

export const STUDIO_JOB_STATES = ['uploading', 'processing', 'done', 'failed'] as const;

export interface StudioJob {
  jobId: string;
  state: (typeof STUDIO_JOB_STATES)[number];
  errorCode: StudioErrorCode | null;
  startedAt: string;
}

/** Every URI is a file name relative to the photo store, whose directory can move on iOS. */
export interface Photo {
  originalUri: string;
  croppedUri: string;
  studioUri: string | null;
  useStudio: boolean;
  studioJob: StudioJob | null;
}

export interface CustomHeaderImage {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export interface Biodata {
  id: string;
  /** The name on Home's card. When empty, the person's name is shown. */
  title: string;
  language: Language;
  designId: string;
  headerImageId: HeaderImageId;
  customHeaderImage: CustomHeaderImage | null;
  headerLineKey: HeaderLineKey;
  customHeaderLine: string;
  /** `null` prints the translated default. */
  titleLine: string | null;
  photo: Photo | null;
  /** Within a section, array order is display order. */
  fields: Field[];
  createdAt: string;
  updatedAt: string;
}
