import type { FakeFile } from '../fakes/fakeFiles';

/** Stands in for the share sheet: opens the HTML of a fake PDF in a new tab, and downloads any other file. */
export function presentSharedFile({ name, bytes }: FakeFile): void {
  const isPrintedHtml = name.endsWith('.pdf');
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: isPrintedHtml ? 'text/html' : '' }));
  if (isPrintedHtml) link.target = '_blank';
  else link.download = name;
  link.click();
}
