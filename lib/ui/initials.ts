/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
