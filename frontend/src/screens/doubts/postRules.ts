import { countCharacters, formatNumber } from '@/lib/format';

const MIN_BODY_LENGTH = 10;
export const MAX_BODY_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 120;

function getExcessError(text: string, maxLength: number): string | undefined {
  return countCharacters(text) > maxLength
    ? `Keep it within ${formatNumber(maxLength)} characters.`
    : undefined;
}

export function getBodyError(body: string): string | undefined {
  if (countCharacters(body) < MIN_BODY_LENGTH)
    return `Write at least ${MIN_BODY_LENGTH} characters.`;
  return getExcessError(body, MAX_BODY_LENGTH);
}

export function getTitleError(title: string): string | undefined {
  if (countCharacters(title) === 0) return 'Give your doubt a title.';
  return getExcessError(title, MAX_TITLE_LENGTH);
}
