const counts = new Intl.NumberFormat();

export function formatCount(count: number): string {
  return counts.format(count);
}

/** "1 scan", "3 scans". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
