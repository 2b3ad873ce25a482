/* global document */
// Holds the blank page to the theme chosen in Settings, while the app is still on its way.
// It is a file because the Content-Security-Policy allows no inline script.
document.documentElement.style.colorScheme = localStorage.getItem('device.theme') ?? '';
