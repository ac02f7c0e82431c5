type TextPart = string | false | null | undefined;

/** Joins the non-empty parts of a line of metadata: "Voltmart · 12m". */
export function joinDetails(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of an accessibility label, with pauses between them. */
export function joinLabel(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Replaces each space with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
