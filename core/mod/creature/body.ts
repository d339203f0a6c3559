import type { Model, Part } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';

/** A model and the pixels that cover it. Neither is changed in place. */
export type Body = { model: Model; skin: Bitmap };

/** The part of another body whose paint a part takes. */
export type PaintSource = { partId: string; isMirrored: boolean };

/** A part during an edit, when its `uv` can be out of date. Only a new copy has a `paintSource`. */
export type DraftPart = Part & { paintSource?: PaintSource };

/** The result of an edit, before the skin follows it. */
export type BodyDraft = { parts: DraftPart[]; selectedPartId: string | null };
