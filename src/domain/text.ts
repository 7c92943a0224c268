/** 1 ticket, 2,140 tickets */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the present facts with a middle dot. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Counts as the server does: code points after trimming, with CRLF as one. */
export function countCharacters(text: string): number {
  return Array.from(text.replaceAll('\r\n', '\n').trim()).length;
}
