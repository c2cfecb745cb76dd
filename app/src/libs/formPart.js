/** React Native streams a form's file from its uri. */
export async function appendFile(form, { uri, name, mimeType }) {
  form.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });
}
