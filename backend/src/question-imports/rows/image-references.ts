import type { QuestionInput } from '../../questions/questions.schemas.js';
import { OPTION_COLUMNS, type QuestionColumn } from './question-columns.js';

const INLINE_IMAGE_PATTERN = /(!\[[^[\]\n]*\])\(([^()\n]+(?:\(\d+\)[^()\n]*)?)\)/g;
/** An option cell may hold just the name of its image. */
const IMAGE_FILE_NAME_PATTERN = /^[^\n[\]$]+\.(?:png|jpe?g|webp|gif)$/i;

type ImageFields = Pick<QuestionInput, 'text' | 'options' | 'explanation' | 'imageUrl'>;

export interface ImageReference {
  reference: string;
  column: QuestionColumn;
}

/** Returns `fields` with each reference to an image replaced by the result of `replace`. */
export function replaceImageReferences<Fields extends ImageFields>(
  fields: Fields,
  replace: (image: ImageReference) => string,
): Fields {
  const replaceInline = (source: string, column: QuestionColumn): string =>
    source.replace(INLINE_IMAGE_PATTERN, (markup, description: string, reference: string) =>
      isImageReference(reference)
        ? `${description}(${replace({ reference: reference.trim(), column })})`
        : markup,
    );
  return {
    ...fields,
    text: replaceInline(fields.text, 'question'),
    options: fields.options.map((option, index) =>
      replaceInline(
        IMAGE_FILE_NAME_PATTERN.test(option) ? `![](${option})` : option,
        OPTION_COLUMNS[index] ?? 'option_a',
      ),
    ),
    explanation: replaceInline(fields.explanation, 'explanation'),
    imageUrl: fields.imageUrl && replace({ reference: fields.imageUrl, column: 'image' }),
  };
}

export function listImageReferences(fields: ImageFields): ImageReference[] {
  const images: ImageReference[] = [];
  replaceImageReferences(fields, (image) => {
    images.push(image);
    return image.reference;
  });
  return images;
}

/** Replaces every reference by the URL that `resolve` gives for it. */
export async function resolveImageReferences<Fields extends ImageFields>(
  input: Fields,
  resolve: (image: ImageReference) => Promise<string>,
): Promise<Fields> {
  const urls = new Map<string, string>();
  for (const image of listImageReferences(input)) {
    urls.set(image.reference, await resolve(image));
  }
  return urls.size === 0
    ? input
    : replaceImageReferences(input, ({ reference }) => urls.get(reference) ?? reference);
}

/** Tells a file or URL from mathematics of the same shape, such as `n![x](x + 1)`. */
function isImageReference(reference: string): boolean {
  return /^(?:\/uploads\/|staged:|https?:)|\.[a-z]{3,4}\s*$/i.test(reference);
}
