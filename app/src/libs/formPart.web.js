export async function appendFile(form, { uri, name, mimeType, file }) {
  const blob = file ?? (await (await fetch(uri)).blob());
  form.append('file', blob.slice(0, blob.size, mimeType ?? blob.type), name);
}
