// Stand-ins for the system share sheet and file picker.

import type { PickedFile } from '@/state/services';

export async function showSharedText(text: string): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: 'Share sheet' });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close share sheet',
  });
  closeButton.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  dialog.append(closeButton, Object.assign(document.createElement('pre'), { textContent: text }));
  document.body.append(dialog);
  dialog.showModal();
}

export async function downloadJsonFile(fileName: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}
