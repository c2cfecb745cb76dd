export function matchChrome({ theme, language }) {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = theme.dark ? 'dark' : 'light';
  page.style.backgroundColor = theme.colors.page;
}
