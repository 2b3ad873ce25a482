// Browsers log an error for a vibration that no tap caused, such as that of an incoming match.
const stayStill = () => {};

export const haptics = { tick: stayStill, thud: stayStill, cheer: stayStill };
