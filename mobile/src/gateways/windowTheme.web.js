// public/firstPaint.js does the same before the app has come.
export function holdScheme(choice) {
  document.documentElement.style.colorScheme = choice ?? '';
}

const toolbar = Object.assign(document.createElement('meta'), { name: 'theme-color' });
document.head.append(toolbar);

export function paintWindow({ colors }) {
  toolbar.content = colors.page;
}
