/** "1 scan", "2 scans". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the details that are present: "Tern GSD · Mid motor". */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
