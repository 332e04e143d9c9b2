let waiting = 0;

export function showWaitingCount(count: number): void {
  waiting = count;
  document.title = titleWithCount(document.title.replace(/^\(\d+\) /, ''));
}

export const titleWithCount = (title: string): string => (waiting > 0 ? `(${waiting}) ${title}` : title);
