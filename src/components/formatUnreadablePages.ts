/** "Page 2 has no readable text", "Pages 2–4 and 7 have no readable text". `pageNumbers` is ascending and not empty. */
export function formatUnreadablePages(pageNumbers: number[]): string {
  const firstPages = pageNumbers.filter((pageNumber) => !pageNumbers.includes(pageNumber - 1));
  const lastPages = pageNumbers.filter((pageNumber) => !pageNumbers.includes(pageNumber + 1));
  const ranges = firstPages.map((first, index) =>
    first === lastPages[index] ? `${first}` : `${first}–${lastPages[index]}`,
  );
  const list = [ranges.slice(0, -1).join(', '), ranges.at(-1)].filter(Boolean).join(' and ');
  return pageNumbers.length === 1 ? `Page ${list} has no readable text` : `Pages ${list} have no readable text`;
}
