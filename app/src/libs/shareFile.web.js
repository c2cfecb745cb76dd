const TIME_TO_START_MS = 60_000;

export async function shareFile({ name, contentType, uri, bytes }) {
  const link = document.createElement('a');
  link.href = bytes ? URL.createObjectURL(new Blob([bytes], { type: contentType })) : uri;
  link.download = name;
  link.click();
  if (bytes) setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_MS);
}

export function clearSharedFiles() {}
