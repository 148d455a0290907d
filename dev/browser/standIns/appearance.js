export const appearance = {
  setTheme(theme) {
    document.body.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
