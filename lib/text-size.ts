/** The size to give a text. The phone applies the user's text size itself. */
export const textSize = (size: number, _maxScale: number): number => size;
