/** React Native streams a form's file from its uri. */
export async function appendFile(form, { uri, name, mimeType }) {
  form.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });

  // It percent-encodes the name without saying so, and 도면.pdf would arrive as %EB%8F%84….
  const parts = form.getParts();
  const encoded = encodeURIComponent(name).replace(/'/g, '%27');
  parts.at(-1).headers['content-disposition'] = `form-data; name="file"; filename*=UTF-8''${encoded}`;
  form.getParts = () => parts;
}
