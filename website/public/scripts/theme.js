// Not a module, so that it runs before the first paint and the other theme never flashes.
{
  const KEY = 'site-theme';
  const wear = (theme) => (document.documentElement.dataset.theme = theme);
  wear(localStorage.getItem(KEY) ?? 'system');

  addEventListener('DOMContentLoaded', () => {
    const choice = document.getElementById('theme');
    choice.value = document.documentElement.dataset.theme;
    choice.addEventListener('change', () => localStorage.setItem(KEY, wear(choice.value)));
  });
}
